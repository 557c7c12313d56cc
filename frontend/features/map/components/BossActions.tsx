import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import { playSelectionHaptic } from '../../../components/haptics';
import TextLink from '../../../components/TextLink';
import WrapRow from '../../../components/WrapRow';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import type { Encounter } from '../../../data/schema/encounter';
import type { Marker } from '../../../data/schema/map';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import ElementBadge from '../../catalog/components/ElementBadge';
import { setDone, useIsDone } from '../../progress/progressStore';

type Props = {
  encounter: Encounter;
  marker: Marker;
};

export default function BossActions({ encounter, marker: { nameKey, subtype } }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const navigation = useAppNavigation();
  const isBeaten = useIsDone('boss', encounter.id);
  const boss = getRecord(pack, 'creatures', encounter.bossCreatureId);
  // An alpha's marker repeats the name of the boss. The others name a tower or sealed realm.
  const hasArenaName = nameKey !== undefined && subtype !== 'alpha';

  function toggleBeaten() {
    playSelectionHaptic();
    setDone('boss', [encounter.id], !isBeaten);
  }

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.actions}>
      <View style={styles.facts}>
        <View style={styles.badges}>
          <WrapRow>
            {boss.elements.map((element) => (
              <ElementBadge key={element} element={element} />
            ))}
            {hasArenaName && <Badge icon="location" label={texts.getName({ nameKey })} />}
          </WrapRow>
        </View>
        <TextLink
          label={t('screens.Encounters')}
          onPress={() => navigation.push('BossTeam', { encounterId: encounter.id })}
        />
      </View>
      <ButtonRow>
        <Button
          label={t(isBeaten ? 'progress.done.boss' : 'map.markBeaten')}
          icon={isBeaten ? 'checkmark-circle' : 'checkmark'}
          variant={isBeaten ? 'secondary' : 'primary'}
          onPress={toggleBeaten}
        />
        <Button
          label={t('map.details')}
          variant="secondary"
          onPress={() => navigation.push('CreatureDetail', { creatureId: boss.id })}
        />
      </ButtonRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The link's touch target already provides the card's gap.
  actions: { marginTop: -SPACING.sm },
  facts: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  badges: { flex: 1, paddingVertical: SPACING.sm },
});
