import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { SPACING } from '../../../constants/theme';
import type { MaterialTotals } from '../materialTotals';
import IngredientRow from './IngredientRow';

type Props = {
  totals: MaterialTotals;
};

export default function RawMaterialsCard({ totals }: Props) {
  const { t } = useTranslation();

  return (
    <Card
      title={t('items.rawMaterials')}
      accessory={t('items.makes', { quantity: totals.outputQty })}
    >
      {totals.rawMaterials.map((material) => (
        <IngredientRow key={material.itemId} ingredient={material} />
      ))}
      <AppText role="heading" variant="smallBold" color="textMuted" style={styles.subheading}>
        {t('items.intermediates')}
      </AppText>
      {totals.intermediates.map(({ surplusQty, ...ingredient }) => (
        <IngredientRow
          key={ingredient.itemId}
          ingredient={ingredient}
          subtitle={surplusQty > 0 ? t('items.surplus', { quantity: surplusQty }) : undefined}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  subheading: { marginTop: SPACING.sm },
});
