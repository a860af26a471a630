import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useAction } from '../../forms/action';
import { Problem } from '../../forms/Problem';
import { useValue } from '../../state/value';
import { outbox } from '../../sync/outbox';
import { useSession } from '../../sync/session';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useWords } from '../../ui/language';
import { Text } from '../../ui/Text';
import { signOutHere } from './sign-in';
import { authWords } from './words';

export function SignOut(): ReactElement {
  const words = useWords(authWords);
  const action = useAction();
  const [isAsking, setAsking] = useState(false);
  const userId = useSession()?.user.id;
  const unsent = useValue(outbox).filter((entry) => entry.userId === userId).length;
  return (
    <>
      <Button kind="danger" icon={LogOut} label={words.signOut} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog title={words.signOut} onClose={() => setAsking(false)}>
          <Text>{words.needsCodeAgain}</Text>
          {unsent > 0 && <Text tone="waiting">{words.unsentStay(unsent)}</Text>}
          <Problem of={action} />
          <Button kind="main" label={words.confirmSignOut} busy={action.busy} onPress={() => action.run(signOutHere)} />
        </Dialog>
      )}
    </>
  );
}
