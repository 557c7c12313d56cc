import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import type { Ingredient } from '../../../data/schema/item';
import ItemRow from '../../catalog/components/ItemRow';
import { getQuantityLabel } from '../../catalog/itemLabels';

type Props = {
  ingredient: Ingredient;
  subtitle?: string;
};

export default function IngredientRow({ ingredient, subtitle }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();

  return (
    <ItemRow
      item={getRecord(pack, 'items', ingredient.itemId)}
      subtitle={subtitle}
      value={<AppText variant="bodyBold">{getQuantityLabel(t, ingredient.qty)}</AppText>}
    />
  );
}
