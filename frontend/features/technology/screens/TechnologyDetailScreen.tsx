import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import DetailHero, { HERO_PORTRAIT_SIZE } from '../../../components/DetailHero';
import NotFoundScreen from '../../../components/NotFoundScreen';
import ScrollContent from '../../../components/ScrollContent';
import { useActivePack } from '../../../context/PackContext';
import { findRecord } from '../../../data/records';
import type { ScreenProps } from '../../../types/navigation';
import GameDescription from '../../catalog/components/GameDescription';
import ProductsCard from '../../catalog/components/ProductsCard';
import TechnologyIcon from '../../catalog/components/TechnologyIcon';
import { getCostLabel, POINT_TONES } from '../../catalog/technologyLabels';
import { getRewards } from '../../catalog/technologyRewards';
import DoneControl from '../../progress/components/DoneControl';
import RequirementsCard from '../components/RequirementsCard';
import TechnologiesCard from '../components/TechnologiesCard';

export default function TechnologyDetailScreen({ route }: ScreenProps<'TechnologyDetail'>) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const technology = findRecord(pack, 'technologies', route.params.techId);

  if (!technology) {
    return <NotFoundScreen />;
  }
  const otherTechnologies = pack.getTable('technologies').filter(({ id }) => id !== technology.id);

  return (
    <ScrollContent>
      <DetailHero
        tone={POINT_TONES[technology.pointType]}
        portrait={<TechnologyIcon technology={technology} size={HERO_PORTRAIT_SIZE} isOnTone />}
        overline={t('screens.TechnologyDetail')}
        title={texts.getName(technology)}
      >
        <Badge tone="plain" label={t('common.level', { level: technology.level })} />
        <Badge tone="plain" label={getCostLabel(t, technology)} />
      </DetailHero>
      <DoneControl kind="tech" record={technology} />
      <GameDescription record={technology} />
      <ProductsCard
        title={t('items.unlocks')}
        products={getRewards(pack, technology).map((record) => ({ record }))}
      />
      <RequirementsCard technology={technology} />
      <TechnologiesCard
        title={t('technology.leadsTo')}
        technologies={otherTechnologies.filter((other) => other.requiredTechId === technology.id)}
      />
      <TechnologiesCard
        title={t('technology.sameLevel')}
        technologies={otherTechnologies.filter((other) => other.level === technology.level)}
      />
    </ScrollContent>
  );
}
