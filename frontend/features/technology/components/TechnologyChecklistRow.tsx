import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import WrapRow from '../../../components/WrapRow';
import { useActivePack } from '../../../context/PackContext';
import type { Technology } from '../../../data/schema/technology';
import TechnologyRow from '../../catalog/components/TechnologyRow';
import { getRewardSummary } from '../../catalog/technologyLabels';
import ProgressCheckbox from '../../progress/components/ProgressCheckbox';
import { useIsDone } from '../../progress/progressStore';
import CostBadge from './CostBadge';

type Props = {
  technology: Technology;
};

function TechnologyChecklistRow({ technology }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const isUnlocked = useIsDone('tech', technology.id);

  return (
    <TechnologyRow
      technology={technology}
      variant={isUnlocked ? 'completed' : 'card'}
      subtitle={
        <WrapRow>
          <CostBadge pointType={technology.pointType} cost={technology.cost} />
          <AppText variant="small" color="textMuted" numberOfLines={2}>
            {getRewardSummary(t, pack, texts, technology)}
          </AppText>
        </WrapRow>
      }
      controls={
        <ProgressCheckbox kind="tech" refId={technology.id} name={texts.getName(technology)} />
      }
    />
  );
}

export default memo(TechnologyChecklistRow);
