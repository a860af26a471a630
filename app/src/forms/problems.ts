import type { FieldProblem } from '@society-gate/core/kit/fields';
import { type CommonRefusal, Refusal } from '@society-gate/core/kit/refusal';
import { NotSent } from '../sync/client';
import { StorageFault } from '../sync/health';
import { defineWords, useWords, wordsNow } from '../ui/language';

type CommonProblem = FieldProblem | CommonRefusal | 'not_sent' | 'not_saved' | 'unknown';

const words = defineWords<Record<CommonProblem, string>>({
  hi: {
    required: 'यह भरना ज़रूरी है।',
    invalid: 'यह सही नहीं है। जाँचकर फिर से भरें।',
    too_long: 'यह बहुत लंबा है। थोड़ा छोटा करें।',
    out_of_range: 'यह बहुत कम या बहुत ज़्यादा है।',
    aadhaar: 'यहाँ आधार नंबर न लिखें। हम उसे नहीं रखते।',
    bad_phone: '10 अंकों का मोबाइल नंबर लिखें, जो 6, 7, 8 या 9 से शुरू हो।',
    bad_plate: 'गाड़ी का पूरा नंबर लिखें, जैसे UP32AB1234।',
    bad_pin_code: '6 अंकों का पिन कोड लिखें।',
    bad_code: '6 अंकों का कोड लिखें।',
    digits_only: 'सिर्फ़ अंक लिखें।',
    invalid_input: 'कुछ जानकारी सही नहीं है। जाँचकर फिर भेजें।',
    membership_required: 'पहले अपना फ़्लैट या काम चुनें।',
    signed_out: 'आप साइन आउट हो गए हैं। फिर से साइन इन करें।',
    forbidden: 'आपको इसकी इजाज़त नहीं है। सोसाइटी ऑफ़िस से बात करें।',
    not_found: 'यह अब मौजूद नहीं है। वापस जाकर फिर देखें।',
    too_large: 'यह बहुत बड़ा है। छोटे हिस्सों में भेजें।',
    idempotency_key_reused: 'यह पहले ही भेजा जा चुका है। वापस जाकर देखें।',
    too_many_requests: 'बहुत बार कोशिश हो चुकी है। थोड़ी देर बाद फिर करें।',
    not_sent: 'भेजा नहीं जा सका। इंटरनेट देखकर फिर कोशिश करें।',
    not_saved: 'फ़ोन में सेव नहीं हुआ। फ़ोन में जगह खाली करके फिर कोशिश करें।',
    unknown: 'यह नहीं हो पाया। फिर कोशिश करें।',
  },
  en: {
    required: 'Please fill this in.',
    invalid: 'This is not right. Check it and try again.',
    too_long: 'This is too long. Please shorten it.',
    out_of_range: 'This is too small or too large.',
    aadhaar: 'Do not write an Aadhaar number here. We do not keep them.',
    bad_phone: 'Enter a 10-digit mobile number that starts with 6, 7, 8 or 9.',
    bad_plate: 'Enter the whole number plate, like UP32AB1234.',
    bad_pin_code: 'Enter the 6-digit PIN code.',
    bad_code: 'Enter the 6-digit code.',
    digits_only: 'Use digits only.',
    invalid_input: 'Some details are not right. Check them and send again.',
    membership_required: 'First choose your flat or role.',
    signed_out: 'You have been signed out. Please sign in again.',
    forbidden: 'You are not allowed to do this. Ask the society office.',
    not_found: 'This is no longer there. Go back and look again.',
    too_large: 'This is too large. Send it in smaller parts.',
    idempotency_key_reused: 'This was already sent. Go back and check.',
    too_many_requests: 'Too many tries. Wait a little and try again.',
    not_sent: 'Not sent. Check the internet and try again.',
    not_saved: 'Not saved on this phone. Free some space and try again.',
    unknown: 'That did not work. Please try again.',
  },
});

/** A feature's own sentences, by the code of a refusal or of a field's problem. */
export type Explanations = Readonly<Record<string, string>>;

/** Problems are kept as codes and put into words when drawn, so that they follow the language switch. */
export function problemOf(error: unknown): string {
  if (error instanceof Refusal) return error.code;
  if (error instanceof NotSent) return 'not_sent';
  return error instanceof StorageFault ? 'not_saved' : 'unknown';
}

export function explain(problem: string, own?: Explanations): string {
  const common: Explanations = wordsNow(words);
  return own?.[problem] ?? common[problem] ?? wordsNow(words).unknown;
}

export function useExplanation(problem: string | undefined, own?: Explanations): string | undefined {
  useWords(words);
  return problem && explain(problem, own);
}
