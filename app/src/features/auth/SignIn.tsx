import { requestCode, verifyCode } from '@society-gate/core/auth/contract';
import { compact } from '@society-gate/core/kit/digits';
import { formatPhone } from '@society-gate/core/kit/phone';
import { badField, Refusal } from '@society-gate/core/kit/refusal';
import { type Instant, later, SECOND_MS } from '@society-gate/core/kit/time';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type Action, useRequest } from '../../forms/action';
import { Field } from '../../forms/Field';
import { useCheckedForm } from '../../forms/form';
import { Problem } from '../../forms/Problem';
import { useBack } from '../../navigation/stack';
import { now, useNow } from '../../sync/clock';
import { Button } from '../../ui/Button';
import { useLanguage, useWords } from '../../ui/language';
import { Screen } from '../../ui/Screen';
import { commonWords } from '../../ui/words';
import { Personas } from './Personas';
import { signInWith } from './sign-in';
import { authWords } from './words';

interface Sent {
  phone: string;
  resendAt: Instant;
}

interface CodeStepProps extends Sent {
  resending: Action;
  onResend(): void;
  onBack(): void;
}

function CodeStep({ phone, resendAt, resending, onResend, onBack }: CodeStepProps): ReactElement {
  const words = useWords(authWords);
  const request = useRequest(verifyCode, words.refusals);
  // The code works once, so its token is kept in case the next request is the one that fails.
  const token = useRef<string>(undefined);
  const form = useCheckedForm(verifyCode.input, { phone, code: '' }, request, async (input) => {
    try {
      token.current ??= (await request.send(input)).token;
    } catch (error) {
      throw error instanceof Refusal && error.code === 'wrong_code' ? badField('code', error.code) : error;
    }
    await signInWith(token.current);
  });
  const waitSeconds = Math.ceil((Date.parse(resendAt) - Date.parse(useNow(SECOND_MS))) / SECOND_MS);
  const code = compact(form.watch('code'));
  // biome-ignore lint/correctness/useExhaustiveDependencies: only a newly completed code submits by itself
  useEffect(() => void (code.length === 6 && form.submit()), [code]);
  useBack(onBack);
  return (
    <Screen
      title={words.signIn}
      footer={<Button kind="main" label={words.signIn} busy={request.busy} onPress={form.submit} />}
    >
      <Field
        autoFocus
        form={form}
        name="code"
        keyboard="code"
        label={words.code}
        hint={words.sentTo(formatPhone(phone))}
      />
      <Problem of={request} />
      <Problem of={resending} />
      <Button
        label={waitSeconds > 0 ? words.resendIn(waitSeconds) : words.resend}
        disabled={waitSeconds > 0}
        busy={resending.busy}
        onPress={onResend}
      />
      <Button kind="link" label={words.changeNumber} onPress={onBack} />
    </Screen>
  );
}

export default function SignIn(): ReactElement {
  const words = useWords(authWords);
  const common = useWords(commonWords);
  const language = useLanguage();
  const [sent, setSent] = useState<Sent>();
  const request = useRequest(requestCode, words.refusals);
  const form = useCheckedForm(requestCode.input, { phone: '' }, request, async ({ phone }) => {
    const { resendAfterSeconds } = await request.send({ phone, language });
    setSent({ phone, resendAt: later(now(), resendAfterSeconds * SECOND_MS) });
  });
  if (sent) return <CodeStep {...sent} resending={request} onResend={form.submit} onBack={() => setSent(undefined)} />;
  return (
    <Screen
      title={words.signIn}
      subtitle={common.appName}
      footer={<Button kind="main" label={words.sendCode} busy={request.busy} onPress={form.submit} />}
    >
      <Field form={form} name="phone" keyboard="phone" label={common.mobile} hint={words.phoneHint} />
      <Problem of={request} />
      <Personas />
    </Screen>
  );
}
