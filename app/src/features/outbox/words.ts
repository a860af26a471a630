import { defineWords } from '../../ui/language';

export const outboxWords = defineWords({
  hi: {
    online: 'ऑनलाइन',
    offline: 'ऑफ़लाइन',
    waiting: (count: number) => `${count} भेजने बाकी`,
    refused: (count: number) => `${count} एंट्री दर्ज नहीं हुईं · देखें`,
    title: 'ध्यान दें',
    allClear: 'सारी एंट्री दर्ज हो चुकी हैं।',
    sendAgain: 'फिर भेजें',
    acknowledge: 'देख लिया, हटाएँ',
    storageFailing: 'फ़ोन में सेव नहीं हो रहा। फ़ोन में जगह खाली करें, तब तक रजिस्टर में लिखें।',
    alreadyDecided: 'फ़्लैट पहले ही दूसरा जवाब दे चुका था। उन्हें बता दें कि गेट पर क्या हुआ।',
  },
  en: {
    online: 'Online',
    offline: 'Offline',
    waiting: (count) => `${count} to send`,
    refused: (count) => `Not recorded: ${count} · See`,
    title: 'Needs attention',
    allClear: 'Every entry has been recorded.',
    sendAgain: 'Send again',
    acknowledge: 'Seen, remove it',
    storageFailing: 'This phone is not saving. Free some space, and use the paper register until then.',
    alreadyDecided: 'The flat had already given another answer. Tell them what happened at the gate.',
  },
});
