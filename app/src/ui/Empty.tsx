import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from './Button';
import { IconBox } from './ListRow';
import { useWords } from './language';
import type { Offer } from './Notice';
import { Text } from './Text';
import { type Icon, useTheme } from './theme';
import { SPACE } from './tokens';
import { commonWords } from './words';

export interface EmptyProps {
  icon: Icon;
  text: string;
  action?: Offer;
}

const CENTRED = { alignItems: 'center', gap: SPACE.m, padding: SPACE.xl } as const;

export function Empty({ icon, text, action }: EmptyProps): ReactElement {
  return (
    <View style={CENTRED}>
      <IconBox icon={icon} size={64} />
      <Text variant="quiet" center>
        {text}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

export type Status = 'loading' | 'error' | 'offline' | 'ready';

/** What stands in for content that has not arrived. */
export function Pending({ status, onRetry }: { status: Status; onRetry?(): void }): ReactElement | null {
  const words = useWords(commonWords);
  const theme = useTheme();
  if (status === 'ready') return null;
  if (status === 'loading')
    return <ActivityIndicator aria-label={words.loading} color={theme.main} size="large" style={CENTRED} />;
  const action = onRetry && { label: words.retry, onPress: onRetry };
  return <Empty icon={status === 'offline' ? WifiOff : CircleAlert} text={words[status]} action={action} />;
}
