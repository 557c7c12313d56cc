import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';
import VirtualList from '../../../components/VirtualList';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { type Base, listBases, type World } from '../basesState';
import { moveBase, useBasesStore } from '../basesStore';
import { listWorkerGroups } from '../workCoverage';
import BaseRow from './BaseRow';
import WorldCard from './WorldCard';
import WorldSelector from './WorldSelector';

type Props = {
  world: World;
  onCreateWorld: () => void;
};

export default function BaseList({ world, onCreateWorld }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const navigation = useAppNavigation();
  const basesState = useBasesStore();
  const [reorderingWorldId, setReorderingWorldId] = useState<string>();
  const bases = listBases(basesState, world.id);
  const canReorder = bases.length > 1;
  const isReordering = canReorder && reorderingWorldId === world.id;

  function renderBaseRow(base: Base) {
    return (
      <BaseRow
        name={base.name}
        workerGroups={listWorkerGroups(pack, basesState.assignments, base.id)}
        onPress={() => navigation.push('BaseDetail', { baseId: base.id })}
      />
    );
  }

  function renderReorderRow(base: Base, index: number) {
    return (
      <ListRow
        variant="card"
        title={base.name}
        controls={
          <>
            <IconButton
              icon="arrow-up"
              label={t('bases.moveUp', { name: base.name })}
              isDisabled={index === 0}
              onPress={() => moveBase(base, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('bases.moveDown', { name: base.name })}
              isDisabled={index === bases.length - 1}
              onPress={() => moveBase(base, index + 1)}
            />
          </>
        }
      />
    );
  }

  const reorderChip = canReorder && (
    <Chip
      icon={isReordering ? 'checkmark' : 'swap-vertical'}
      label={isReordering ? t('common.done') : t('bases.reorder')}
      isSelected={isReordering}
      onPress={() => setReorderingWorldId(isReordering ? undefined : world.id)}
    />
  );

  return (
    <VirtualList
      // No keyExtractor: FlashList would move a keyed row on screen but not in the reading order.
      data={bases}
      renderItem={({ item: base, index }) =>
        isReordering ? renderReorderRow(base, index) : renderBaseRow(base)
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <WorldSelector selectedWorldId={world.id} onCreateWorld={onCreateWorld} />
          <WorldCard world={world} bases={bases} />
          {bases.length > 0 && <SectionHeader title={t('screens.Bases')} accessory={reorderChip} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="home"
          tone="Leaf"
          title={t('bases.noBases.title')}
          message={t('bases.noBases.message')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
});
