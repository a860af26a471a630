import { valibotResolver } from '@hookform/resolvers/valibot';
import { Refusal } from '@society-gate/core/kit/refusal';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
  useForm,
} from 'react-hook-form';
import type * as v from 'valibot';
import type { Action } from './action';

export interface Form<Values extends FieldValues, Checked = unknown> extends UseFormReturn<Values, unknown, Checked> {
  action: Action;
  submit(): Promise<void>;
}

/** A form checked by the contract's own schema. What the server says of a field is shown beside that field. */
export function useCheckedForm<Values extends FieldValues, Checked>(
  schema: v.GenericSchema<Values, Checked>,
  defaults: NoInfer<DefaultValues<Values>>,
  action: Action,
  onValid: (values: Checked) => Promise<unknown>,
): Form<Values, Checked> {
  const resolver = valibotResolver(schema) as Resolver<Values, unknown, Checked>;
  const form = useForm<Values, unknown, Checked>({ resolver, defaultValues: defaults });

  function showBesideFields(error: unknown): void {
    const problems = Object.entries((error instanceof Refusal && error.details.fields) || {});
    const shown = problems.filter(([name]) => name in form.getValues());
    if (shown.length === 0) throw error;
    for (const [name, message] of shown) form.setError(name as Path<Values>, { message }, { shouldFocus: true });
  }

  const submit = form.handleSubmit((values) => action.run(() => onValid(values).catch(showBesideFields)));
  return { ...form, action, submit: () => submit() };
}
