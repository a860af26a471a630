import { defineWords } from '../../ui/language';

export const authWords = defineWords({
  hi: {
    signIn: 'साइन इन',
    phoneHint: 'इस नंबर पर 6 अंकों का कोड आएगा। पासवर्ड की ज़रूरत नहीं है।',
    sendCode: 'कोड भेजें',
    code: '6 अंकों का कोड',
    sentTo: (phone: string) => `कोड ${phone} पर भेजा गया है।`,
    resend: 'कोड फिर से भेजें',
    resendIn: (seconds: number) => `${seconds} सेकंड बाद फिर भेज सकते हैं`,
    changeNumber: 'नंबर बदलें',
    signOut: 'साइन आउट',
    confirmSignOut: 'हाँ, साइन आउट करें',
    needsCodeAgain: 'दोबारा आने के लिए आपके मोबाइल पर नया कोड आएगा।',
    unsentStay: (count: number) => `${count} एंट्री भेजनी बाकी हैं। ये इसी फ़ोन में रहेंगी और आपके फिर साइन इन करने पर जाएँगी।`,
    tryAs: 'नमूना सोसाइटी में आज़माएँ',
    refusals: {
      wrong_code: 'कोड गलत है या पुराना हो गया है। फिर से लिखें या नया कोड मँगाएँ।',
      sms_unavailable: 'SMS नहीं जा पाया। थोड़ी देर बाद फिर कोशिश करें।',
    },
  },
  en: {
    signIn: 'Sign in',
    phoneHint: 'We will send a 6-digit code to this number. There is no password.',
    sendCode: 'Send code',
    code: '6-digit code',
    sentTo: (phone) => `The code was sent to ${phone}.`,
    resend: 'Send the code again',
    resendIn: (seconds) => `You can send it again in ${seconds} s`,
    changeNumber: 'Change number',
    signOut: 'Sign out',
    confirmSignOut: 'Yes, sign out',
    needsCodeAgain: 'To come back, you will need a new code on your mobile.',
    unsentStay: (count) => `Not sent yet: ${count}. They stay on this phone and go when you sign in again.`,
    tryAs: 'Try the sample society as',
    refusals: {
      wrong_code: 'Wrong or expired code. Type it again, or ask for a new one.',
      sms_unavailable: 'The SMS could not be sent. Please try again in a while.',
    },
  },
});
