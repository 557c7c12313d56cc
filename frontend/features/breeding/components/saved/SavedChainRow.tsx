import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import AppText from '../../../../components/AppText';
import Badge from '../../../../components/Badge';
import WrapRow from '../../../../components/WrapRow';
import { useActivePack } from '../../../../context/PackContext';
import { findRecord, getRecord } from '../../../../data/records';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { joinDetails } from '../../../../utils/joinDetails';
import CreatureRow from '../../../catalog/components/CreatureRow';
import { useBreedingTable } from '../../hooks/useBreedingTable';
import { listMinIvLabels } from '../../planLabels';
import { EMPTY_GOAL } from '../../planner/plan';
import { isChainOutdated, type SavedChain } from '../../savedChain';

type Props = {
  chain: SavedChain;
};

export default function SavedChainRow({ chain }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const navigation = useAppNavigation();
  const isOutdated = isChainOutdated(useBreedingTable(), chain.steps);
  const goal = chain.kind === 'plan' ? chain.goal : EMPTY_GOAL;
  const passives = compact(goal.passiveIds.map((id) => findRecord(pack, 'skills', id)));
  const summary = joinDetails(
    t('chains.stepCount', { count: chain.steps.length }),
    ...passives.map(texts.getName),
    ...listMinIvLabels(t, goal.minIvs).map(({ label }) => label),
  );

  return (
    <CreatureRow
      variant="card"
      creature={getRecord(pack, 'creatures', chain.targetId)}
      onPress={() => navigation.push('SavedChainDetail', { chainId: chain.id })}
      subtitle={
        <>
          <AppText variant="small" color="textMuted">
            {summary}
          </AppText>
          {chain.note !== '' && (
            <AppText variant="small" numberOfLines={2}>
              {chain.note}
            </AppText>
          )}
          {isOutdated && (
            <WrapRow>
              <Badge tone="danger" icon="warning" label={t('chains.saved.outdated')} />
            </WrapRow>
          )}
        </>
      }
    />
  );
}
