import { ACCESS_CHANGED, HEARTBEAT_MS, SIGNED_OUT, type SocketMessage } from '@society-gate/core/kit/realtime';
import { host } from '../platform/host';
import { backoffMs } from './health';

/** A connection that a mobile network has dropped stays open and silent, so silence counts as a close. */
const SILENCE_MS = 2.5 * HEARTBEAT_MS;

export interface Connection {
  /** Skips the wait before the next try. */
  retryNow(): void;
  close(): void;
}

export function connectSocket(
  token: string,
  onMessage: (message: SocketMessage) => void,
  onLost: () => void,
): Connection {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function wait(ms: number, then: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(then, ms);
  }

  function close(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
    socket = undefined;
  }

  function lost(code?: number): void {
    close();
    wait(code === ACCESS_CHANGED ? 0 : backoffMs(failures++), open);
    if (failures <= 1 || code === SIGNED_OUT) onLost();
  }

  function open(): void {
    const opening = new WebSocket(`${host.serverUrl.replace(/^http/, 'ws')}/ws`);
    socket = opening;
    wait(SILENCE_MS, lost);
    opening.onopen = () => opening.send(JSON.stringify({ token }));
    opening.onclose = ({ code }) => lost(code);
    // Every error is followed by a close.
    opening.onerror = () => undefined;
    opening.onmessage = ({ data }) => {
      failures = 0;
      wait(SILENCE_MS, lost);
      onMessage(JSON.parse(data));
    };
  }

  open();
  return { close, retryNow: () => socket ?? open() };
}
