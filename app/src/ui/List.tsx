import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Empty, type EmptyProps, Pending, type Status } from './Empty';
import { SPACE } from './tokens';

interface Props<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  empty: EmptyProps;
  header?: ReactElement;
  status?: Status;
  onRetry?(): void;
  onEndReached?(): void;
}

/** Draws only the rows in view. Put it in a Screen with `scroll={false}`. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  empty,
  header,
  status = 'ready',
  onRetry,
  onEndReached,
}: Props<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={status === 'ready' ? <Empty {...empty} /> : undefined}
      ListFooterComponent={<Pending status={status} onRetry={onRetry} />}
      onEndReached={onEndReached}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ gap: SPACE.s }}
    />
  );
}
