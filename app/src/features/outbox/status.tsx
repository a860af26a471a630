import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { open, stack } from '../../navigation/stack';
import { useValue } from '../../state/value';
import { online, storageFailing } from '../../sync/health';
import { type OutboxEntry, outbox } from '../../sync/outbox';
import { useActing } from '../../sync/session';
import { Button } from '../../ui/Button';
import { joinDetails } from '../../ui/format';
import { useWords } from '../../ui/language';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { attentionScreen } from './screens';
import { outboxWords } from './words';

/** What waits at this society's gate. Only guards queue anything. */
export function useUnsent(): OutboxEntry[] {
  const { societyId, role } = useActing().membership;
  return useValue(outbox).filter((entry) => role === 'guard' && entry.societyId === societyId);
}

/** A guard is always told. Anyone else is told only when the network is down. */
export function ConnectionStatus(): ReactElement | null {
  const words = useWords(outboxWords);
  const theme = useTheme();
  const isOnline = useValue(online);
  const isGuard = useActing().membership.role === 'guard';
  const waiting = useUnsent().filter(({ refusal }) => !refusal).length;
  if (isOnline && !isGuard) return null;
  const tone = isOnline ? 'yes' : 'waiting';
  const Glyph = isOnline ? Wifi : WifiOff;
  return (
    <Row gap="xs">
      <Glyph color={theme.tones[tone].ink} size={16} />
      <Text variant="small" bold tone={tone}>
        {joinDetails(isOnline ? words.online : words.offline, waiting > 0 && words.waiting(waiting))}
      </Text>
    </Row>
  );
}

export function TroubleBanner(): ReactElement | null {
  const words = useWords(outboxWords);
  const isFailing = useValue(storageFailing);
  const isOnTabs = useValue(stack).length === 0;
  const refused = useUnsent().filter(({ refusal }) => refusal && isOnTabs).length;
  if (!isFailing && refused === 0) return null;
  return (
    <View style={{ gap: SPACE.s, paddingBottom: SPACE.s }}>
      {isFailing && <Notice tone="no" text={words.storageFailing} />}
      {refused > 0 && (
        <Button
          kind="danger"
          icon={CircleAlert}
          label={words.refused(refused)}
          onPress={() => open(attentionScreen, {})}
        />
      )}
    </View>
  );
}
