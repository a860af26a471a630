export type AlertPermission = 'granted' | 'denied' | 'unasked';

export interface Notification {
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
  /** People mute notifications by channel, under its name. */
  channel: { id: string; name: string; loud: boolean };
  actions: { id: string; label: string }[];
}

export interface Press {
  /** Missing when the notification itself was pressed. */
  action?: string;
  data: Record<string, string>;
}

export interface Alerts {
  permission(): Promise<AlertPermission>;
  ask(): Promise<void>;
  show(notification: Notification): Promise<void>;
  withdraw(id: string): Promise<void>;
  onPress(listener: (press: Press) => Promise<void>): void;
}
