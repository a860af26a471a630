import { AppState, Share } from 'react-native';
import Config from 'react-native-config';
import { getLocales } from 'react-native-localize';
import type { Host } from './host.types';

export const host: Host = {
  serverUrl: (Config.API_URL ?? 'http://localhost:3000').replace(/\/$/, ''),
  prefersEnglish: () => getLocales()[0]?.languageCode === 'en',
  // A phone's screen reader goes by the script.
  announceLanguage: () => undefined,
  onWake: (listener) => void AppState.addEventListener('change', (state) => state === 'active' && listener()),
  // The socket's close and failed requests say so.
  onNetworkLost: () => undefined,
  // The set-up link is a web address, and opens in the browser.
  takeLinkParameter: () => undefined,
  share: async (message) => ((await Share.share({ message })).action === Share.sharedAction ? 'shared' : 'not_shared'),
};
