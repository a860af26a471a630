import { addFlats, Extension, FlatNumber } from '@society-gate/core/flats/contract';
import { blankable, fieldProblems } from '@society-gate/core/kit/fields';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { useRequest } from '../../forms/action';
import { ChoiceField, Field } from '../../forms/Field';
import { useCheckedForm } from '../../forms/form';
import { Problem } from '../../forms/Problem';
import { close } from '../../navigation/stack';
import { refreshRevised } from '../../sync/catch-up';
import { useRows } from '../../sync/sets';
import { Button } from '../../ui/Button';
import { useWords } from '../../ui/language';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/Toast';
import { blockSet } from './data';
import { flatWords } from './words';

/** Several values typed with commas between them. The first bad one is reported for the whole field. */
function commaList<Item>(item: v.GenericSchema<string, Item>): v.GenericSchema<string, Item[]> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const list = v.safeParse(v.array(item), dataset.value.replace(/[,\s]+$/, '').split(','));
      if (list.success) return list.output;
      addIssue({ message: Object.values(fieldProblems(list.issues))[0] });
      return NEVER;
    }),
  );
}

const NO_BLOCK = 'none';

const Typed = v.pipe(
  v.object({
    blockId: v.pipe(v.string(), v.nonEmpty('required')),
    numbers: commaList(FlatNumber),
    extensions: commaList(blankable(Extension) as v.GenericSchema<string, string | null>),
  }),
  v.forward(
    v.check(
      ({ numbers, extensions }) => !extensions.some(Boolean) || extensions.length === numbers.length,
      'extensions_differ',
    ),
    ['extensions'],
  ),
);

export default function AddFlats(): ReactElement {
  const words = useWords(flatWords);
  const blocks = useRows(blockSet);
  const request = useRequest(addFlats, words.refusals);
  const blank = { blockId: blocks.length > 1 ? '' : (blocks[0]?.id ?? NO_BLOCK), numbers: '', extensions: '' };
  const form = useCheckedForm(Typed, blank, request, async ({ blockId, numbers, extensions }) => {
    const flats = numbers.map((number, index) => ({ number, extension: extensions[index] }));
    const { items } = await request.send({ blockId: blockId === NO_BLOCK ? null : blockId, flats });
    await refreshRevised();
    showToast({ text: words.added(items.length) });
    close();
  });
  const options = [
    ...blocks.map(({ id, name }) => ({ value: id, label: name })),
    { value: NO_BLOCK, label: words.noBlock },
  ];
  return (
    <Screen
      title={words.addFlats}
      footer={<Button kind="main" label={words.addFlats} busy={request.busy} onPress={form.submit} />}
    >
      <ChoiceField form={form} name="blockId" label={words.block} options={options} />
      <Field form={form} name="numbers" keyboard="capitals" label={words.number} hint={words.numbersHint} />
      <Field form={form} name="extensions" label={words.extension} hint={words.extensionsHint} />
      <Problem of={request} />
    </Screen>
  );
}
