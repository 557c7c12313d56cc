import Sheet from '../../../components/Sheet';
import VirtualList from '../../../components/VirtualList';
import type { BreedCombo } from '../../../data/schema/breedCombo';
import { getPairKey } from '../parentPairs';
import ParentPairCard from './ParentPairCard';

/** More pairs than this fill the screen. */
const MAX_COMPACT_PAIR_COUNT = 8;

type Props = {
  title: string;
  pairs: readonly BreedCombo[];
  onClose: () => void;
};

export default function ParentPairSheet({ title, pairs, onClose }: Props) {
  const isCompact = pairs.length <= MAX_COMPACT_PAIR_COUNT;

  return (
    <Sheet title={title} layout={isCompact ? 'content' : 'list'} onClose={onClose}>
      {isCompact ? (
        pairs.map((pair) => <ParentPairCard key={getPairKey(pair)} pair={pair} />)
      ) : (
        <VirtualList
          data={pairs}
          keyExtractor={getPairKey}
          renderItem={({ item }) => <ParentPairCard pair={item} />}
        />
      )}
    </Sheet>
  );
}
