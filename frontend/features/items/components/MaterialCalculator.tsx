import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import { useActivePack } from '../../../context/PackContext';
import { type Craftable, getMaterialTotals } from '../materialTotals';
import { MIN_QUANTITY } from '../quantity';
import IngredientRow from './IngredientRow';
import QuantityField from './QuantityField';
import RawMaterialsCard from './RawMaterialsCard';

type Props = {
  title: string;
  target: Craftable;
  /** Shown above the ingredients. */
  children?: ReactNode;
};

/** The ingredients for a chosen quantity and, if any of them is crafted, the raw materials. */
export default function MaterialCalculator({ title, target, children }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const [quantity, setQuantity] = useState(MIN_QUANTITY);
  const totals = getMaterialTotals(pack, target, quantity);
  const batchSize = target.outputQty ?? 1;

  return (
    <>
      <Card title={title} accessory={t('items.makes', { quantity: totals.outputQty })}>
        {children}
        {totals.ingredients.map((ingredient) => (
          <IngredientRow key={ingredient.itemId} ingredient={ingredient} />
        ))}
        <QuantityField
          quantity={quantity}
          hint={batchSize > 1 ? t('items.quantity.batch', { batchSize }) : undefined}
          onChange={setQuantity}
        />
      </Card>
      {totals.intermediates.length > 0 && <RawMaterialsCard totals={totals} />}
    </>
  );
}
