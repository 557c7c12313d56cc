import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import SectionHeader from '../../../../components/SectionHeader';
import type { Creature } from '../../../../data/schema/creature';
import { findShortestChain } from '../../chainSearch';
import { useBreedingTable } from '../../hooks/useBreedingTable';
import { useCaughtIds } from '../../hooks/useCaughtIds';
import { findChainWithCatches } from '../../wildChains';
import SaveChainButton from '../saved/SaveChainButton';
import ChainSteps from './ChainSteps';
import NoChainState from './NoChainState';

type Props = {
  target: Creature;
  isCaughtOnly: boolean;
};

export default function ShortestChain({ target, isCaughtOnly }: Props) {
  const { t } = useTranslation();
  const breedingTable = useBreedingTable();
  const caughtIds = useCaughtIds();
  // A user who owns the target is asking how to breed another from the other species.
  const ownedIds = useMemo(
    () => [...caughtIds].filter((id) => id !== target.id),
    [caughtIds, target],
  );
  const steps = useMemo(() => {
    const findChain = isCaughtOnly ? findShortestChain : findChainWithCatches;
    return findChain(breedingTable, ownedIds, target.id);
  }, [breedingTable, isCaughtOnly, ownedIds, target]);

  if (!steps) {
    return <NoChainState target={target} ownedIds={ownedIds} isCaughtOnly={isCaughtOnly} />;
  }
  return (
    <>
      <SectionHeader
        title={t('chains.title')}
        accessory={t('chains.stepCount', { count: steps.length })}
      />
      <ChainSteps steps={steps} />
      <SaveChainButton content={{ kind: 'species', targetId: target.id, isCaughtOnly, steps }} />
    </>
  );
}
