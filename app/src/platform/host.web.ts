import type { Host } from './host.types';

// A link pasted into a tab that is already open changes only the fragment, which loads nothing.
addEventListener('hashchange', () => location.hash && location.reload());

export const host: Host = {
  serverUrl: location.origin,
  prefersEnglish: () => navigator.language.startsWith('en'),
  announceLanguage(code) {
    document.documentElement.lang = code;
  },
  onWake(listener) {
    addEventListener('online', listener);
    document.addEventListener('visibilitychange', () => document.hidden || listener());
  },
  onNetworkLost: (listener) => addEventListener('offline', listener),
  takeLinkParameter(name) {
    const value = new URLSearchParams(location.hash.slice(1)).get(name);
    if (value) history.replaceState(history.state, '', location.pathname);
    return value ?? undefined;
  },
  async share(text) {
    const canShare = 'share' in navigator;
    try {
      await (canShare ? navigator.share({ text }) : (navigator as Navigator).clipboard.writeText(text));
      return canShare ? 'shared' : 'copied';
    } catch {
      return 'not_shared';
    }
  },
};
