import { useTranslation } from 'react-i18next';

import { getQuantityLabel } from '../itemLabels';
import { isItem, type Product } from '../products';
import ItemRow from './ItemRow';
import PreviewCard from './PreviewCard';
import StructureRow from './StructureRow';

type Props = {
  title: string;
  products: readonly Product[];
};

export default function ProductsCard({ title, products }: Props) {
  const { t } = useTranslation();

  function renderProduct({ record, ingredientQty }: Product) {
    const value = ingredientQty === undefined ? undefined : getQuantityLabel(t, ingredientQty);
    if (isItem(record)) {
      return <ItemRow item={record} value={value} />;
    }
    return (
      <StructureRow structure={record} subtitle={t('screens.StructureDetail')} value={value} />
    );
  }

  return <PreviewCard title={title} rows={products} renderRow={renderProduct} />;
}
