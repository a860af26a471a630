import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { setLanguage, useLanguage } from './language';
import { Text } from './Text';
import { Touch } from './Touch';
import { useTheme } from './theme';
import { SMALL_TARGET, SPACE } from './tokens';

export function LanguageSwitch(): ReactElement {
  const theme = useTheme();
  const other =
    useLanguage() === 'hi' ? ({ code: 'en', name: 'English' } as const) : ({ code: 'hi', name: 'हिन्दी' } as const);
  return (
    <Touch
      label={other.name}
      onPress={() => setLanguage(other.code)}
      style={[styles.language, { borderColor: theme.edge }]}
    >
      <Text variant="small" bold colour={theme.text}>
        {other.name}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  language: {
    minHeight: SMALL_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    borderWidth: 1,
    borderRadius: SMALL_TARGET / 2,
  },
});
