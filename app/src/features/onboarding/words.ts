import { defineWords } from '../../ui/language';

export const onboardingWords = defineWords({
  hi: {
    chooseLanguage: 'अपनी भाषा चुनें',
    title: 'यह कैसे चलता है',
    skip: 'छोड़ें',
    start: 'शुरू करें',
    step: (at: number, of: number) => `${of} में से ${at}`,
    cards: {
      entry: { title: 'गार्ड एंट्री करते हैं', text: 'कौन आया है और किस फ़्लैट में जाना है। कुछ ही टैप में एंट्री हो जाती है।' },
      answer: {
        title: 'फ़्लैट जवाब देता है',
        text: 'आपके फ़ोन पर “आने दें” या “मना करें” दबाइए। परिवार में जो पहले जवाब दे, वही माना जाएगा।',
      },
      offline: { title: 'बिना इंटरनेट भी गेट चलता है', text: 'एंट्री फ़ोन में सेव रहती है और इंटरनेट आते ही अपने आप चली जाती है।' },
      limits: {
        title: 'न विज्ञापन, न ट्रैकिंग',
        text: 'गार्ड को आपका नंबर नहीं दिखता। यह ऐप गार्ड, जाँच या इमरजेंसी सेवा की जगह नहीं लेता। इमरजेंसी में 112 मिलाएँ।',
      },
    },
  },
  en: {
    chooseLanguage: 'Choose your language',
    title: 'How it works',
    skip: 'Skip',
    start: 'Start',
    step: (at, of) => `${at} of ${of}`,
    cards: {
      entry: { title: 'The guard makes an entry', text: 'Who has come, and for which flat. It takes a few taps.' },
      answer: {
        title: 'The flat answers',
        text: 'Tap Approve or Decline on your phone. The first answer from your family counts.',
      },
      offline: {
        title: 'The gate works without internet',
        text: 'Entries are saved on the phone, and go by themselves when the internet is back.',
      },
      limits: {
        title: 'No ads, no tracking',
        text: 'Guards never see your number. This app does not replace guards, physical checks or emergency services. In an emergency, call 112.',
      },
    },
  },
});
