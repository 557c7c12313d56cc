import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import TextLink from '../../../components/TextLink';
import WrapRow from '../../../components/WrapRow';
import type { Creature } from '../../../data/schema/creature';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRosterStore } from '../rosterStore';
import GenderBadge from './GenderBadge';
import IndividualSheet, { type IndividualSheetSubject } from './IndividualSheet';
import IndividualTraits from './IndividualTraits';

const MAX_VISIBLE_COUNT = 5;

type Props = {
  species: Creature;
};

/** The most recently added individuals of one species, with a button that adds another. */
export default function RosterCard({ species }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const individuals = useRosterStore(
    useShallow((roster) =>
      roster.individuals.filter(({ creatureId }) => creatureId === species.id),
    ),
  );
  const [sheetSubject, setSheetSubject] = useState<IndividualSheetSubject>();

  return (
    <Card
      title={t('roster.cardTitle')}
      accessory={
        individuals.length > 0 && (
          <TextLink
            label={t('roster.count', { count: individuals.length })}
            onPress={() => navigation.push('Roster', { creatureId: species.id })}
          />
        )
      }
    >
      {individuals.length === 0 && (
        <AppText variant="small" color="textMuted">
          {t('roster.emptyMessage')}
        </AppText>
      )}
      {individuals.slice(-MAX_VISIBLE_COUNT).map((individual) => (
        <View key={individual.id} style={styles.row}>
          <View style={styles.traits}>
            <WrapRow>
              <GenderBadge gender={individual.gender} />
              <IndividualTraits individual={individual} />
            </WrapRow>
          </View>
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => setSheetSubject({ species, individual })}
          />
        </View>
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('roster.add')}
        onPress={() => setSheetSubject({ species })}
      />
      {sheetSubject && (
        <IndividualSheet {...sheetSubject} onClose={() => setSheetSubject(undefined)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  traits: { flex: 1 },
});
