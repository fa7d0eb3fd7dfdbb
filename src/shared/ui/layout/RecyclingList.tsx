import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

const ItemCountContext = createContext({ current: 0 });

function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const itemCountRef = use(ItemCountContext);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (index < itemCountRef.current) onLayout?.(event);
      }}
    />
  );
}

/** A `FlashList` that ignores the late layout event of a removed row, on which the library throws. */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }
): ReactElement {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);

  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
    return () => {
      itemCountRef.current = 0;
    };
  }, [itemCount]);

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList CellRendererComponent={ListCell} {...props} />
    </ItemCountContext>
  );
}
