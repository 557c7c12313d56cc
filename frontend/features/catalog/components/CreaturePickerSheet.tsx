import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import NoResults from '../../../components/NoResults';
import SearchField from '../../../components/SearchField';
import Sheet from '../../../components/Sheet';
import Toolbar from '../../../components/Toolbar';
import VirtualList from '../../../components/VirtualList';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { joinDetails } from '../../../utils/joinDetails';
import { useProgressStore } from '../../progress/progressStore';
import { getNumberLabel } from '../creatureLabels';
import { searchCreatures } from '../creatureSearch';
import CreatureRow from './CreatureRow';
import ElementBadge from './ElementBadge';

type Props = {
  title: string;
  /** A stable, non-empty array, in display order. */
  creatures: readonly Creature[];
  /** Replaces the default subtitle, which gives the number and caught state. */
  renderSubtitle?: (creature: Creature) => ReactNode;
  onSelect: (creature: Creature) => void;
  onClose: () => void;
};

export default function CreaturePickerSheet({
  title,
  creatures,
  renderSubtitle,
  onSelect,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const catchRecords = useProgressStore((progress) => progress.creature);
  const [query, setQuery] = useState('');

  function getDefaultSubtitle(creature: Creature): string {
    return joinDetails(
      getNumberLabel(t, creature),
      catchRecords[creature.id]?.done && t('progress.done.creature'),
    );
  }

  return (
    <Sheet title={title} layout="list" onClose={onClose}>
      <Toolbar>
        <SearchField
          placeholder={t('catalog.searchCreatures')}
          value={query}
          onChangeText={setQuery}
        />
      </Toolbar>
      <VirtualList
        data={searchCreatures(creatures, texts, query)}
        scrollResetKey={query}
        keyExtractor={(creature) => creature.id}
        ListEmptyComponent={<NoResults onReset={() => setQuery('')} />}
        renderItem={({ item: creature }) => (
          <CreatureRow
            variant="card"
            creature={creature}
            subtitle={renderSubtitle ? renderSubtitle(creature) : getDefaultSubtitle(creature)}
            value={
              <View style={styles.elements}>
                {creature.elements.map((element) => (
                  <ElementBadge key={element} element={element} isLabelHidden />
                ))}
              </View>
            }
            onPress={() => onSelect(creature)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  elements: { gap: SPACING.xs },
});
