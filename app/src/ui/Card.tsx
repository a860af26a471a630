import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';
import { RADIUS, SPACE, type Tone } from './tokens';

export function Card({ tone, children, testID }: { tone?: Tone; children: ReactNode; testID?: string }): ReactElement {
  const theme = useTheme();
  const colours = tone && theme.tones[tone];
  const style = {
    gap: SPACE.s,
    padding: SPACE.m,
    borderRadius: RADIUS + 2,
    borderWidth: colours ? 2 : 1,
    borderColor: colours?.line ?? theme.line,
    backgroundColor: colours && !theme.isDark ? colours.wash : theme.card,
  };
  return (
    <View style={style} testID={testID}>
      {children}
    </View>
  );
}
