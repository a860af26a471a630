import { type ReactElement, useEffect } from 'react';
import { alerts } from '../../platform/alerts';
import type { AlertPermission } from '../../platform/alerts.types';
import { host } from '../../platform/host';
import { createValue, useValue } from '../../state/value';
import { defineWords, useWords } from '../../ui/language';
import { Notice } from '../../ui/Notice';

const bannerWords = defineWords({
  hi: {
    unasked: 'गेट पर कोई आए तो फ़ोन बजे, इसके लिए नोटिफ़िकेशन चालू करें।',
    denied: 'नोटिफ़िकेशन बंद हैं, इसलिए आने वाले सिर्फ़ ऐप में दिखेंगे। इन्हें फ़ोन की सेटिंग में चालू करें।',
    turnOn: 'नोटिफ़िकेशन चालू करें',
  },
  en: {
    unasked: 'Turn on notifications, so that your phone rings when someone is at the gate.',
    denied: 'Notifications are off, so visitors will only appear in the app. Turn them on in your phone’s settings.',
    turnOn: 'Turn on notifications',
  },
});

const permission = createValue<AlertPermission>('granted');

async function check(): Promise<void> {
  permission.set(await alerts.permission());
}

host.onWake(check);

export function AlertsBanner(): ReactElement | null {
  const words = useWords(bannerWords);
  const state = useValue(permission);
  useEffect(() => void check(), []);
  if (state === 'granted') return null;
  const action = state === 'unasked' ? { label: words.turnOn, onPress: () => alerts.ask().then(check) } : undefined;
  return <Notice tone="waiting" text={words[state]} action={action} />;
}
