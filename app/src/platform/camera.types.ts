import type { Ref } from 'react';

export interface CameraHandle {
  /** A small JPEG in base64. */
  take(): Promise<string>;
}

/** A live view from the rear camera that fills its parent, and asks for permission itself. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  onUnavailable(why: 'denied' | 'missing'): void;
}

const LONGEST_SIDE_PX = 480;

export function photoSize(width: number, height: number): [width: number, height: number] {
  const scale = Math.min(1, LONGEST_SIDE_PX / Math.max(width, height));
  return [Math.round(width * scale), Math.round(height * scale)];
}
