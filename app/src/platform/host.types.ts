/** What the app knows of the phone or browser around it. */
export interface Host {
  serverUrl: string;
  prefersEnglish(): boolean;
  /** Tells screen readers which language the app speaks. */
  announceLanguage(code: string): void;
  /** The app came to the front, or the network came back. */
  onWake(listener: () => void): void;
  onNetworkLost(listener: () => void): void;
  /** Reads a value such as `#setup=…` from the link that opened the app, and takes it out of the address bar. */
  takeLinkParameter(name: string): string | undefined;
  share(text: string): Promise<'shared' | 'copied' | 'not_shared'>;
}
