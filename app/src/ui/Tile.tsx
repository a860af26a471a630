import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { Touch } from './Touch';
import { type Icon, useTheme } from './theme';
import { RADIUS, SPACE } from './tokens';

interface Props {
  label: string;
  onPress(): void;
  icon?: Icon;
  /** Makes the tile one of a set of choices. */
  selected?: boolean;
  main?: boolean;
  /** Stands out from the plain tiles around it, as a search's results do from the keypad. */
  offered?: boolean;
  size?: 'small' | 'medium' | 'large';
}

const TEXT = { small: 'quiet', medium: 'label', large: 'title' } as const;

export function Tile({ label, onPress, icon: Glyph, selected, main, offered, size = 'medium' }: Props): ReactElement {
  const theme = useTheme();
  const isFilled = selected || main;
  const ink = isFilled ? theme.onFill : offered ? theme.main : theme.text;
  const look = {
    minHeight: theme.target,
    borderWidth: theme.border,
    borderColor: isFilled || offered ? theme.main : theme.edge,
    backgroundColor: isFilled ? theme.main : theme.card,
    paddingVertical: Glyph ? SPACE.s : SPACE.xs,
  };
  return (
    <Touch
      label={label}
      onPress={onPress}
      role={selected === undefined ? 'button' : 'radio'}
      selected={selected}
      style={[styles.tile, look]}
    >
      {Glyph && <Glyph color={isFilled || theme.isDark ? ink : theme.main} size={size === 'large' ? 34 : 26} />}
      <Text variant={TEXT[size]} bold colour={ink} center>
        {label}
      </Text>
    </Touch>
  );
}

export function TileGrid({ columns, children }: { columns: number; children: ReactNode }): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width: `${100 / columns - 0.01}%` }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2, borderRadius: RADIUS },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
});
