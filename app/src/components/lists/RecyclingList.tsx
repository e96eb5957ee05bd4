// FlashList, as every long list uses it.

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/**
 * A row's size is reported a moment after it is measured. By then the row may show another item,
 * and FlashList throws if it is told of an index that the list no longer has.
 */
function Row({ onLayout, ...view }: ViewProps) {
  const report = useLatestCallback((event: LayoutChangeEvent) => onLayout?.(event));
  return <View {...view} onLayout={report} />;
}

export const RecyclingList = <Item,>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) => <FlashList CellRendererComponent={Row} {...props} />;
