import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import VirtualList from '../../../components/VirtualList';
import { useActivePack } from '../../../context/PackContext';
import { findRecord } from '../../../data/records';
import { openBreeding } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';
import SavedChainRow from '../components/saved/SavedChainRow';
import { useSavedChainStore } from '../savedChainStore';

export default function SavedChainsScreen({ navigation }: ScreenProps<'SavedChains'>) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const chains = useSavedChainStore((state) => state.chains);

  return (
    <VirtualList
      data={chains.filter(({ targetId }) => findRecord(pack, 'creatures', targetId))}
      keyExtractor={(chain) => chain.id}
      renderItem={({ item }) => <SavedChainRow chain={item} />}
      ListEmptyComponent={
        <EmptyState
          icon="bookmarks"
          title={t('chains.saved.emptyTitle')}
          message={t('chains.saved.emptyMessage')}
        >
          <Button
            label={t('breeding.now.planChain')}
            onPress={() => openBreeding(navigation, { mode: 'chain' })}
          />
        </EmptyState>
      }
    />
  );
}
