import { Fragment } from 'react';

import Sheet from '../../../components/Sheet';
import VirtualList from '../../../components/VirtualList';
import type { Marker } from '../../../data/schema/map';
import MarkerRow from './MarkerRow';

/** A longer list fills the screen and is virtualized. */
const MAX_COMPACT_ROW_COUNT = 6;

type Props = {
  title: string;
  markers: readonly Marker[];
  onSelect: (marker: Marker) => void;
  onClose: () => void;
};

export default function MarkerListSheet({ title, markers, onSelect, onClose }: Props) {
  const isCompact = markers.length <= MAX_COMPACT_ROW_COUNT;

  function handleSelect(marker: Marker) {
    onClose();
    onSelect(marker);
  }

  function renderRow(marker: Marker) {
    return <MarkerRow variant="card" marker={marker} onPress={() => handleSelect(marker)} />;
  }

  return (
    <Sheet title={title} layout={isCompact ? 'content' : 'list'} onClose={onClose}>
      {isCompact ? (
        markers.map((marker) => <Fragment key={marker.id}>{renderRow(marker)}</Fragment>)
      ) : (
        <VirtualList
          data={markers}
          keyExtractor={(marker) => marker.id}
          renderItem={({ item }) => renderRow(item)}
        />
      )}
    </Sheet>
  );
}
