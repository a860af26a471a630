import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { type Icon, useTheme } from './theme';
import { SPACE, type Tone } from './tokens';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export function Badge({ label, tone = 'neutral', icon: Glyph }: BadgeProps): ReactElement {
  const { tones, bodySize } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].wash }]}>
      {Glyph && <Glyph color={tones[tone].ink} size={bodySize} />}
      <Text variant="quiet" bold tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 16,
    maxWidth: '100%',
  },
});
