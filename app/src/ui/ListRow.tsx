import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from './format';
import { Column } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';
import { type Icon, useTheme } from './theme';
import { RADIUS, SMALL_TARGET, SPACE } from './tokens';

export function IconBox({ icon: Glyph, size = SMALL_TARGET }: { icon: Icon; size?: number }): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.iconBox, { width: size, height: size, backgroundColor: theme.mainWash }]}>
      <Glyph color={theme.main} size={size / 2} />
    </View>
  );
}

interface Props {
  title: string;
  detail?: string;
  icon?: Icon;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ title, detail, icon, leading, trailing, onPress }: Props): ReactElement {
  const theme = useTheme();
  const style = [styles.row, { minHeight: theme.target, backgroundColor: theme.card, borderColor: theme.line }];
  const content = (
    <>
      {leading ?? (icon && <IconBox icon={icon} />)}
      <Column grow gap="none">
        <Text variant="label">{title}</Text>
        {detail ? <Text variant="quiet">{detail}</Text> : null}
      </Column>
      {trailing ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : (
        onPress && <ChevronRight color={theme.quiet} size={20} style={{ flexShrink: 0 }} />
      )}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touch label={joinDetails(title, detail)} onPress={onPress} style={style}>
      {content}
    </Touch>
  );
}

const styles = StyleSheet.create({
  iconBox: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS - 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, padding: 10, borderRadius: RADIUS, borderWidth: 1 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end' },
});
