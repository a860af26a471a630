import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { RADIUS, SMALL_TARGET } from './tokens';

export function Photo({
  jpeg,
  label,
  size = SMALL_TARGET,
}: {
  jpeg: string;
  label: string;
  size?: number;
}): ReactElement {
  return (
    <Image
      aria-label={label}
      source={{ uri: `data:image/jpeg;base64,${jpeg}` }}
      style={{ width: size, height: size, borderRadius: RADIUS - 2 }}
    />
  );
}
