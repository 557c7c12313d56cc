import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import DetailHero, { HERO_PORTRAIT_SIZE } from '../../../components/DetailHero';
import NotFoundScreen from '../../../components/NotFoundScreen';
import ScrollContent from '../../../components/ScrollContent';
import { useActivePack } from '../../../context/PackContext';
import { findRecord } from '../../../data/records';
import type { ScreenProps } from '../../../types/navigation';
import ProductsCard from '../../catalog/components/ProductsCard';
import StructureIcon, { STRUCTURE_TONE } from '../../catalog/components/StructureIcon';
import { findProductsByWorkbench } from '../../catalog/products';
import MaterialCalculator from '../components/MaterialCalculator';
import UnlockCard from '../components/UnlockCard';

export default function StructureDetailScreen({ route }: ScreenProps<'StructureDetail'>) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const structure = findRecord(pack, 'structures', route.params.structureId);

  if (!structure) {
    return <NotFoundScreen />;
  }
  const technology = pack
    .getTable('technologies')
    .find(({ rewardStructureIds }) => rewardStructureIds.includes(structure.id));

  return (
    <ScrollContent>
      <DetailHero
        tone={STRUCTURE_TONE}
        portrait={<StructureIcon structure={structure} size={HERO_PORTRAIT_SIZE} isOnTone />}
        overline={t('screens.StructureDetail')}
        title={texts.getName(structure)}
      >
        {technology && (
          <Badge tone="plain" label={t('common.level', { level: technology.level })} />
        )}
      </DetailHero>
      <MaterialCalculator title={t('items.buildCost')} target={structure} />
      <UnlockCard techId={technology?.id} schematicItemId={structure.schematicItemId} />
      <ProductsCard
        title={t('items.craftedHere')}
        products={findProductsByWorkbench(pack, structure.id)}
      />
    </ScrollContent>
  );
}
