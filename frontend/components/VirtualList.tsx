import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { IsScrolledContext, useScrollState } from './scrollState';

const DISABLED_POSITION_ANCHORING = { disabled: true };

type Props<Row> = FlashListProps<Row> & {
  /** The list returns to the top when this value changes. Pass the search text or filters. */
  scrollResetKey?: unknown;
};

function RowGap() {
  return <View style={styles.rowGap} />;
}

/** A FlashList with the screen gutter, row spacing and keyboard behaviour of every list. */
export default function VirtualList<Row>({ scrollResetKey, ...listProps }: Props<Row>) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const { isScrolled, handleScroll } = useScrollState();
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <IsScrolledContext value={isScrolled}>
      <FlashList
        ref={listRef}
        ItemSeparatorComponent={RowGap}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // Anchoring would follow a visible row to its new position after a sort or filter change.
        maintainVisibleContentPosition={DISABLED_POSITION_ANCHORING}
        onScroll={handleScroll}
        {...listProps}
      />
    </IsScrolledContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  rowGap: { height: SPACING.sm },
});
