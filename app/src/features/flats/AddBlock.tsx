import { addBlock } from '@society-gate/core/flats/contract';
import type { ReactElement } from 'react';
import { useRequest } from '../../forms/action';
import { Field } from '../../forms/Field';
import { FormDialog } from '../../forms/FormDialog';
import { useCheckedForm } from '../../forms/form';
import { refreshRevised } from '../../sync/catch-up';
import { useWords } from '../../ui/language';
import { flatWords } from './words';

export function AddBlock({ onClose }: { onClose(): void }): ReactElement {
  const words = useWords(flatWords);
  const request = useRequest(addBlock, words.refusals);
  const form = useCheckedForm(addBlock.input, { name: '' }, request, (input) =>
    request.send(input).then(refreshRevised).then(onClose),
  );
  return (
    <FormDialog title={words.addBlock} form={form} onClose={onClose}>
      <Field autoFocus form={form} name="name" keyboard="name" label={words.blockName} hint={words.blockHint} />
    </FormDialog>
  );
}
