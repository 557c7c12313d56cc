import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Touchable from '../../../components/Touchable';
import WrapRow from '../../../components/WrapRow';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import type { BreedCombo } from '../../../data/schema/breedCombo';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import CreaturePortrait from '../../catalog/components/CreaturePortrait';
import ElementBadge from '../../catalog/components/ElementBadge';
import { getNumberLabel } from '../../catalog/creatureLabels';
import { useIsDone } from '../../progress/progressStore';
import { applyBreedingPreset } from '../breedingStore';
import ParentPairRow from './ParentPairRow';
import SpecialBadge from './SpecialBadge';

type Props = {
  combo: BreedCombo;
};

export default function ChildCard({ combo }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const navigation = useAppNavigation();
  const child = getRecord(pack, 'creatures', combo.child);
  const isCaught = useIsDone('creature', child.id);

  return (
    <Card title={t('breeding.child')} accessory={combo.special && <SpecialBadge />}>
      <Touchable
        onPress={() => navigation.push('CreatureDetail', { creatureId: child.id })}
        style={styles.child}
      >
        <CreaturePortrait creature={child} size={104} />
        <AppText variant="subtitle" align="center">
          {texts.getName(child)}
        </AppText>
        <WrapRow>
          <Badge label={getNumberLabel(t, child)} />
          {child.elements.map((element) => (
            <ElementBadge key={element} element={element} />
          ))}
          {isCaught && (
            <Badge label={t('progress.done.creature')} icon="checkmark" tone="success" />
          )}
        </WrapRow>
      </Touchable>
      {combo.parentAGender && <ParentPairRow pair={combo} isBadgeHidden />}
      <Button
        variant="secondary"
        label={t('breeding.result.otherParents')}
        onPress={() => applyBreedingPreset({ mode: 'parents', creatureId: child.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  child: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
});
