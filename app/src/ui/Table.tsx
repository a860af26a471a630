import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Card } from './Card';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useTheme, useWide } from './theme';
import { SPACE } from './tokens';

export interface TableColumn<Item> {
  title: string;
  cell(item: Item): string | ReactElement;
  /** Its share of the width, against 1 for the others. */
  share?: number;
  numeric?: boolean;
}

interface Props<Item> {
  label: string;
  /** The first one heads each card on a phone. */
  columns: readonly [TableColumn<Item>, ...TableColumn<Item>[]];
  items: readonly Item[];
  keyOf(item: Item): string;
}

function Cell({ content, bold }: { content: string | ReactElement; bold?: boolean }): ReactElement {
  return typeof content === 'string' ? <Text bold={bold}>{content}</Text> : content;
}

function cellStyle<Item>({ share = 1, numeric }: TableColumn<Item>): ViewStyle {
  return { flex: share, alignItems: numeric ? 'flex-end' : 'flex-start' };
}

function Grid<Item>({ label, columns, items, keyOf }: Props<Item>): ReactElement {
  const theme = useTheme();
  return (
    <Card>
      <View role="table" aria-label={label}>
        <View role="row" style={styles.row}>
          {columns.map((column) => (
            <View key={column.title} role="columnheader" style={cellStyle(column)}>
              <Text variant="quiet" bold>
                {column.title}
              </Text>
            </View>
          ))}
        </View>
        {items.map((item) => (
          <View key={keyOf(item)} role="row" style={[styles.row, { borderTopWidth: 1, borderColor: theme.line }]}>
            {columns.map((column) => (
              <View key={column.title} role="cell" style={cellStyle(column)}>
                <Cell content={column.cell(item)} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

function Cards<Item>({ label, columns: [first, ...rest], items, keyOf }: Props<Item>): ReactElement {
  return (
    <View role="list" aria-label={label} style={styles.cards}>
      {items.map((item) => (
        <View key={keyOf(item)} role="listitem">
          <Card>
            <Column gap="xs">
              <Cell bold content={first.cell(item)} />
              {rest.map(({ title, cell }) => (
                <Row key={title} wrap justify="space-between">
                  <Text variant="quiet">{title}</Text>
                  <Cell content={cell(item)} />
                </Row>
              ))}
            </Column>
          </Card>
        </View>
      ))}
    </View>
  );
}

/** Draws every row, so give it a page of them at most. */
export function Table<Item>(props: Props<Item>): ReactElement {
  return useWide() ? <Grid {...props} /> : <Cards {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.s },
  cards: { gap: SPACE.s },
});
