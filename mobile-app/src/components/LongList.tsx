import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGutter } from '../theme/theme';
import { Column } from './Layout';
import { useBottomClearance } from './Screen';

type Props<Item> = Omit<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'children'
> & {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so a row keeps no state of its own. */
  row: (item: Item, index: number) => ReactElement;
  /** Scrolls away above the rows. */
  header?: ReactNode;
  empty?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
};

// FlashList otherwise holds the rows in view still, which hides one that is added above them.
const FOLLOW_DATA = { disabled: true };

/** A virtualised list that fills the rest of a `Screen` whose `scroll` is off. */
export function LongList<Item>({ items, keyOf, row, header, empty, ...rest }: Props<Item>) {
  const gutter = useGutter();
  return (
    <View style={[styles.fill, { marginHorizontal: -gutter }]}>
      <FlashList
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FOLLOW_DATA}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: useBottomClearance() }}
        ListHeaderComponent={
          header ? (
            <Column gap={8} style={styles.spaced}>
              {header}
            </Column>
          ) : null
        }
        ListEmptyComponent={empty}
        {...rest}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => <View style={styles.spaced}>{row(item, index)}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, spaced: { paddingBottom: 8 } });
