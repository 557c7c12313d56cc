import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../../../components/Card';
import LoadingState from '../../../../components/LoadingState';
import Notice from '../../../../components/Notice';
import { useBreedingTable } from '../../hooks/useBreedingTable';
import { useIncrementalSearch } from '../../hooks/useIncrementalSearch';
import { searchCatchSuggestions } from '../../wildChains';
import WildSpeciesRow from './WildSpeciesRow';

type Props = {
  targetId: string;
  ownedIds: readonly string[];
};

export default function CatchSuggestions({ targetId, ownedIds }: Props) {
  const { t } = useTranslation();
  const breedingTable = useBreedingTable();
  const { state } = useIncrementalSearch(
    useCallback(
      () => searchCatchSuggestions(breedingTable, ownedIds, targetId),
      [breedingTable, ownedIds, targetId],
    ),
  );

  if (state.status !== 'done') {
    return <LoadingState message={t('chains.suggestions.searching')} />;
  }
  if (state.result.length === 0) {
    return <Notice message={t('chains.suggestions.none')} />;
  }
  return (
    <Card title={t('chains.suggestions.title')}>
      {state.result.map(({ speciesId, stepCount }) => (
        <WildSpeciesRow
          key={speciesId}
          speciesId={speciesId}
          detail={t('chains.stepCount', { count: stepCount })}
        />
      ))}
    </Card>
  );
}
