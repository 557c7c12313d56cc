import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import TextLink from '../../../components/TextLink';
import { BORDER_WIDTH, SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { useTheme } from '../../../context/ThemeContext';
import { getRecord } from '../../../data/records';
import CreatureRow from '../../catalog/components/CreatureRow';
import { getNumberLabel } from '../../catalog/creatureLabels';
import type { BreedableChild } from '../parentPairs';
import ParentPairRow from './ParentPairRow';
import ParentPairSheet from './ParentPairSheet';

/** A missing species with the first owned pair that produces it, and a link to the others. */
export default function BreedableChildCard({ childId, pairs }: BreedableChild) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const child = getRecord(pack, 'creatures', childId);
  const [firstPair] = pairs;

  return (
    <Card style={styles.card}>
      <CreatureRow
        creature={child}
        subtitle={getNumberLabel(t, child)}
        controls={
          pairs.length > 1 && (
            <TextLink
              label={t('breeding.pairCount', { count: pairs.length })}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      {firstPair && <ParentPairRow pair={firstPair} />}
      {isSheetOpen && (
        <ParentPairSheet
          title={t('breeding.cardTitle', { name: texts.getName(child) })}
          pairs={pairs}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  divider: { height: BORDER_WIDTH / 2 },
});
