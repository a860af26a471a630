import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SPACE, type Tone } from './tokens';

export interface Offer {
  label: string;
  onPress(): void;
}

const ICONS = { neutral: Info, yes: CircleCheck, waiting: CircleAlert, no: CircleAlert };

export function Notice({
  tone = 'neutral',
  text,
  action,
}: {
  tone?: Tone;
  text: string;
  action?: Offer;
}): ReactElement {
  const colours = useTheme().tones[tone];
  const Glyph = ICONS[tone];
  return (
    <View
      role={tone === 'no' ? 'alert' : 'status'}
      style={{ padding: SPACE.m, gap: SPACE.s, borderRadius: RADIUS, backgroundColor: colours.wash }}
    >
      <Row>
        <Glyph color={colours.ink} size={22} style={{ flexShrink: 0 }} />
        <Column grow>
          <Text variant="quiet" tone={tone}>
            {text}
          </Text>
        </Column>
      </Row>
      {action && <Button {...action} />}
    </View>
  );
}
