import type { ReactElement, ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { useWords } from '../ui/language';
import { commonWords } from '../ui/words';
import type { Action } from './action';
import { Problem } from './Problem';

interface Props {
  title: string;
  form: { action: Action; submit(): void };
  onClose(): void;
  children: ReactNode;
}

export function FormDialog({ title, form, onClose, children }: Props): ReactElement {
  const words = useWords(commonWords);
  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <Problem of={form.action} />
      <Button kind="main" label={words.save} busy={form.action.busy} onPress={form.submit} />
    </Dialog>
  );
}
