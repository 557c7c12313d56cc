import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';
import { SPACING } from '../../../../constants/theme';
import type { ChainStep } from '../../chainSearch';
import { useBreedingTable } from '../../hooks/useBreedingTable';
import { findStepCombo } from '../../savedChain';
import SpecialBadge from '../SpecialBadge';

type Props = {
  step: ChainStep;
  stepIndex: number;
  children: ReactNode;
};

/** The frame of one step of a chain or plan. It flags a special pair and an outdated one. */
export default function StepCard({ step, stepIndex, children }: Props) {
  const { t } = useTranslation();
  const combo = findStepCombo(useBreedingTable(), step);

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="smallBold" color="textMuted" style={styles.title}>
          {t('chains.step', { number: stepIndex + 1 })}
        </AppText>
        {combo?.special && <SpecialBadge />}
        {!combo && <Badge tone="danger" icon="warning" label={t('chains.saved.outdated')} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
