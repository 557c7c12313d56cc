import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Notice from '../../../components/Notice';
import VirtualList from '../../../components/VirtualList';
import { SPACING } from '../../../constants/theme';
import { openBreeding } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';
import BreedableChildCard from '../components/BreedableChildCard';
import OpenIndexButton from '../components/OpenIndexButton';
import { useBreedingTable } from '../hooks/useBreedingTable';
import { useCaughtIds } from '../hooks/useCaughtIds';
import { listBreedableChildren } from '../parentPairs';

export default function BreedNowScreen({ navigation }: ScreenProps<'BreedNow'>) {
  const { t } = useTranslation();
  const breedingTable = useBreedingTable();
  const caughtIds = useCaughtIds();
  const children = useMemo(
    () => listBreedableChildren(breedingTable, caughtIds),
    [breedingTable, caughtIds],
  );

  const emptyState =
    caughtIds.size === 0 ? (
      <EmptyState
        icon="paw"
        title={t('chains.nothingCaught.title')}
        message={t('chains.nothingCaught.message')}
      >
        <OpenIndexButton />
      </EmptyState>
    ) : (
      <EmptyState
        icon="egg"
        title={t('breeding.now.emptyTitle')}
        message={t('breeding.now.emptyMessage')}
      >
        <Button
          label={t('breeding.now.planChain')}
          onPress={() => openBreeding(navigation, { mode: 'chain' })}
        />
      </EmptyState>
    );

  return (
    <VirtualList
      data={children}
      keyExtractor={({ childId }) => childId}
      renderItem={({ item }) => <BreedableChildCard {...item} />}
      ListHeaderComponent={
        children.length > 0 ? (
          <Notice
            tone="success"
            icon="flash"
            title={t('roster.count', { count: children.length })}
            message={t('breeding.now.summary')}
          />
        ) : null
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
