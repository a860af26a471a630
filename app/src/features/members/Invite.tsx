import { inviteMember } from '@society-gate/core/members/contract';
import { type ReactElement, useState } from 'react';
import { useRequest } from '../../forms/action';
import { ChoiceField, Field } from '../../forms/Field';
import { useCheckedForm } from '../../forms/form';
import { Problem } from '../../forms/Problem';
import { close } from '../../navigation/stack';
import { refreshRevised } from '../../sync/catch-up';
import { Button } from '../../ui/Button';
import { Input } from '../../ui/Input';
import { useWords } from '../../ui/language';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/Toast';
import { commonWords } from '../../ui/words';
import { useFlatSearch } from '../flats/data';
import { memberWords } from './words';

const ROLES = ['resident', 'guard', 'admin'] as const;
const MOST_FLATS_SHOWN = 8;

export default function Invite(): ReactElement {
  const words = useWords(memberWords);
  const common = useWords(commonWords);
  const search = useFlatSearch();
  const [typed, setTyped] = useState('');
  const request = useRequest(inviteMember, words.refusals);
  const form = useCheckedForm(
    inviteMember.input,
    { role: 'resident', name: '', phone: '', flatId: null },
    request,
    async (input) => {
      await request.send(input);
      await refreshRevised();
      showToast({ text: words.invited(input.name) });
      close();
    },
  );
  const matches = search(typed).slice(0, MOST_FLATS_SHOWN);

  /** A flat chosen earlier may no longer be on screen, so a new search clears it. */
  function searchFor(text: string): void {
    setTyped(text);
    form.setValue('flatId', null);
  }

  return (
    <Screen
      title={words.invite}
      footer={<Button kind="main" label={words.invite} busy={request.busy} onPress={form.submit} />}
    >
      <ChoiceField
        form={form}
        name="role"
        label={words.role}
        options={ROLES.map((value) => ({ value, label: common.roles[value] }))}
      />
      <Field form={form} name="name" keyboard="name" label={common.name} />
      <Field form={form} name="phone" keyboard="phone" label={common.mobile} />
      {form.watch('role') === 'resident' && (
        <>
          <Input
            keyboard="search"
            label={words.searchFlat}
            value={typed}
            onChangeText={searchFor}
            error={matches.length ? undefined : words.noSuchFlat}
          />
          <ChoiceField
            form={form}
            name="flatId"
            label={words.flat}
            options={matches.map(({ id, label }) => ({ value: id, label }))}
          />
        </>
      )}
      <Problem of={request} />
    </Screen>
  );
}
