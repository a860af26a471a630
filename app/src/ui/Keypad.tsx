import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWords } from './language';
import { Tile, TileGrid } from './Tile';
import { Touch } from './Touch';
import { useTheme } from './theme';
import { RADIUS } from './tokens';
import { commonWords } from './words';

interface Props {
  onDigit(digit: string): void;
  onDelete(): void;
  /** The key to the left of zero. */
  extra?: { label: string; onPress(): void };
}

export function Keypad({ onDigit, onDelete, extra }: Props): ReactElement {
  const theme = useTheme();
  const words = useWords(commonWords);
  const key = (digit: string): ReactElement => (
    <Tile key={digit} label={digit} size="large" onPress={() => onDigit(digit)} />
  );
  const look = {
    borderWidth: theme.border,
    borderColor: theme.edge,
    borderRadius: RADIUS,
    backgroundColor: theme.card,
  };
  return (
    <TileGrid columns={3}>
      {[...'123456789'].map(key)}
      {extra ? <Tile {...extra} size="small" /> : <View />}
      {key('0')}
      <Touch
        label={words.erase}
        onPress={onDelete}
        style={[look, { flexGrow: 1, alignItems: 'center', justifyContent: 'center' }]}
      >
        <Delete color={theme.text} size={28} />
      </Touch>
    </TileGrid>
  );
}
