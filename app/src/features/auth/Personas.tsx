import { listPersonas, signInAsPersona } from '@society-gate/core/demo/contract';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useRequest } from '../../forms/action';
import { Problem } from '../../forms/Problem';
import { closeAll } from '../../navigation/stack';
import { useRead } from '../../sync/queries';
import { joinDetails } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { useWords } from '../../ui/language';
import { Section } from '../../ui/Section';
import { commonWords } from '../../ui/words';
import { signInWith } from './sign-in';
import { authWords } from './words';

/** One-tap sign-in. It draws nothing on a real server, which has no sample people. */
export function Personas(): ReactElement | null {
  const words = useWords(authWords);
  const { roles } = useWords(commonWords);
  const { data } = useRead(listPersonas, {}, Infinity);
  const request = useRequest(signInAsPersona, {});
  if (!data) return null;

  async function become(phone: string): Promise<void> {
    await signInWith((await request.send({ phone })).token);
    closeAll();
  }

  return (
    <Section title={words.tryAs}>
      <Problem of={request} />
      {data.items.map(({ phone, name, role, flatLabel }) => (
        <ListRow
          key={phone}
          icon={User}
          title={joinDetails(roles[role], flatLabel)}
          detail={name}
          onPress={() => request.run(() => become(phone))}
        />
      ))}
    </Section>
  );
}
