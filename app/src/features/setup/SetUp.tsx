import { setUpSociety } from '@society-gate/core/setup/contract';
import type { ReactElement } from 'react';
import { useRequest } from '../../forms/action';
import { Field } from '../../forms/Field';
import { useCheckedForm } from '../../forms/form';
import { Problem } from '../../forms/Problem';
import { refreshAccount } from '../../sync/catch-up';
import { Button } from '../../ui/Button';
import { defineWords, useWords } from '../../ui/language';
import { Screen } from '../../ui/Screen';
import { setupToken } from './link';

const setupWords = defineWords({
  hi: {
    title: 'अपनी सोसाइटी बनाएँ',
    name: 'सोसाइटी का नाम',
    city: 'शहर',
    pinCode: 'पिन कोड',
    adminName: 'आपका नाम',
    adminHint: 'आप इसके पहले पदाधिकारी होंगे।',
    create: 'सोसाइटी बनाएँ',
    notNow: 'अभी नहीं',
    refusals: { bad_setup_link: 'यह लिंक गलत है या इस्तेमाल हो चुका है। सर्वर चलाने वाले से बात करें।' },
  },
  en: {
    title: 'Set up your society',
    name: 'Society’s name',
    city: 'City',
    pinCode: 'PIN code',
    adminName: 'Your name',
    adminHint: 'You will be its first office bearer.',
    create: 'Make the society',
    notNow: 'Not now',
    refusals: { bad_setup_link: 'This link is wrong or already used. Ask whoever runs the server.' },
  },
});

export default function SetUp(): ReactElement {
  const words = useWords(setupWords);
  const request = useRequest(setUpSociety, words.refusals);
  const blank = { token: setupToken.get(), name: '', city: '', pinCode: '', adminName: '' };
  const form = useCheckedForm(setUpSociety.input, blank, request, async (input) => {
    await request.send(input);
    await refreshAccount().finally(() => setupToken.set(undefined));
  });
  return (
    <Screen
      title={words.title}
      footer={<Button kind="main" label={words.create} busy={request.busy} onPress={form.submit} />}
    >
      <Field form={form} name="name" keyboard="name" label={words.name} />
      <Field form={form} name="city" keyboard="name" label={words.city} />
      <Field form={form} name="pinCode" keyboard="digits" label={words.pinCode} />
      <Field form={form} name="adminName" keyboard="name" label={words.adminName} hint={words.adminHint} />
      <Problem of={request} />
      <Button kind="link" label={words.notNow} onPress={() => setupToken.set(undefined)} />
    </Screen>
  );
}
