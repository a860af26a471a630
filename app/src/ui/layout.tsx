import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { SPACE, type Space } from './tokens';

interface Props {
  children?: ReactNode;
  gap?: Space | 'none';
  /** Takes the space that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

function styleOf({ gap = 's', grow, wrap, align, justify }: Props): ViewStyle {
  return {
    gap: gap === 'none' ? 0 : SPACE[gap],
    flexGrow: grow ? 1 : 0,
    flexShrink: grow ? 1 : 0,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
  };
}

export function Row({ align = 'center', ...props }: Props): ReactElement {
  return <View style={[styleOf({ ...props, align }), { flexDirection: 'row' }]}>{props.children}</View>;
}

export function Column(props: Props): ReactElement {
  return <View style={styleOf(props)}>{props.children}</View>;
}
