import { compact } from '@society-gate/core/kit/digits';
import { placeSortKey } from '@society-gate/core/kit/flat-names';
import type { Role } from '@society-gate/core/kit/operation';
import { formatPhone } from '@society-gate/core/kit/phone';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo, useState } from 'react';
import { open } from '../../navigation/stack';
import { useRows, useSetStatus } from '../../sync/sets';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { formatCount, joinDetails } from '../../ui/format';
import { Input } from '../../ui/Input';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { useWords } from '../../ui/language';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { commonWords } from '../../ui/words';
import { importScreen } from '../roster/screens';
import { memberSet } from './data';
import { MemberDialog, StatusBadge } from './MemberDialog';
import { inviteScreen } from './screens';
import { memberWords } from './words';

const FILTERS = ['resident', 'guard', 'admin'] as const;

export default function People(): ReactElement {
  const words = useWords(memberWords);
  const { roles } = useWords(commonWords);
  const members = useRows(memberSet);
  const status = useSetStatus(memberSet);
  const [typed, setTyped] = useState('');
  const [role, setRole] = useState<Role | 'all'>('all');
  const [openId, setOpenId] = useState<string>();
  const opened = members.find(({ id }) => id === openId);
  const index = useMemo(
    () =>
      members
        .map((member) => ({
          member,
          order: `${placeSortKey(member.flatLabel ?? '')} ${member.role} ${member.name}`,
          text: compact(joinDetails(member.name, member.flatLabel, member.phone)).toUpperCase(),
        }))
        .sort((a, b) => (a.order < b.order ? -1 : 1)),
    [members],
  );
  const wanted = compact(typed).toUpperCase();
  const shown = index.filter(({ member, text }) => (role === 'all' || member.role === role) && text.includes(wanted));
  const filters = [
    { value: 'all' as const, label: `${words.everyone} ${formatCount(members.length)}` },
    ...FILTERS.map((value) => ({ value, label: roles[value] })),
  ];
  const footer = (
    <Row>
      <Button grow icon={FileUp} label={words.importRoster} onPress={() => open(importScreen, {})} />
      <Button grow kind="main" icon={UserPlus} label={words.invite} onPress={() => open(inviteScreen, {})} />
    </Row>
  );
  return (
    <Screen scroll={false} footer={footer}>
      <Input keyboard="search" label={words.searchPeople} value={typed} onChangeText={setTyped} />
      <List
        header={<Choice hideLabel label={words.role} options={filters} value={role} onChange={setRole} />}
        items={shown}
        keyOf={({ member }) => member.id}
        renderItem={({ member }) => (
          <ListRow
            title={member.name}
            detail={joinDetails(member.flatLabel ?? roles[member.role], formatPhone(member.phone))}
            trailing={<StatusBadge member={member} />}
            onPress={() => setOpenId(member.id)}
          />
        )}
        empty={{ icon: Users, text: words.nobodyFound }}
        status={status}
      />
      {opened && <MemberDialog member={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
