import type { ComponentProps, ReactElement } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { Choice } from '../ui/Choice';
import { Input } from '../ui/Input';
import type { Form } from './form';
import { useExplanation } from './problems';

interface Bound<Values extends FieldValues, Checked> {
  form: Form<Values, Checked>;
  name: Path<Values>;
}

type InputProps = Omit<ComponentProps<typeof Input>, 'value' | 'onChangeText' | 'error'>;

export function Field<Values extends FieldValues, Checked>({
  form,
  name,
  ...input
}: Bound<Values, Checked> & InputProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const error = useExplanation(fieldState.error?.message, form.action.explanations);
  return (
    <Input
      onSubmit={form.submit}
      {...input}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      error={error}
    />
  );
}

interface ChoiceProps {
  label: string;
  options: { value: string; label: string }[];
}

export function ChoiceField<Values extends FieldValues, Checked>({
  form,
  name,
  ...choice
}: Bound<Values, Checked> & ChoiceProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const error = useExplanation(fieldState.error?.message, form.action.explanations);
  return <Choice {...choice} value={field.value} onChange={field.onChange} error={error} />;
}
