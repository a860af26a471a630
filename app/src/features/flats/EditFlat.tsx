import { editFlat, type Flat, Occupancy } from '@society-gate/core/flats/contract';
import type { ReactElement } from 'react';
import { useRequest } from '../../forms/action';
import { ChoiceField, Field } from '../../forms/Field';
import { FormDialog } from '../../forms/FormDialog';
import { useCheckedForm } from '../../forms/form';
import { refreshRevised } from '../../sync/catch-up';
import { useWords } from '../../ui/language';
import { flatWords } from './words';

export function EditFlat({ flat, onClose }: { flat: Flat; onClose(): void }): ReactElement {
  const words = useWords(flatWords);
  const request = useRequest(editFlat, words.refusals);
  const form = useCheckedForm(editFlat.input, flat, request, (input) =>
    request.send(input).then(refreshRevised).then(onClose),
  );
  return (
    <FormDialog title={flat.label} form={form} onClose={onClose}>
      <Field form={form} name="number" keyboard="capitals" label={words.number} />
      <Field form={form} name="extension" keyboard="digits" label={words.extension} />
      <ChoiceField
        form={form}
        name="occupancy"
        label={words.occupancy}
        options={Occupancy.options.map((value) => ({ value, label: words.occupancies[value] }))}
      />
    </FormDialog>
  );
}
