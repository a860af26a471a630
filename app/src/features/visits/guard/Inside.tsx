import { compact } from '@society-gate/core/kit/digits';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useAction } from '../../../forms/action';
import { Problem } from '../../../forms/Problem';
import { now } from '../../../sync/clock';
import { useRows, useSetStatus } from '../../../sync/sets';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { formatWhen, joinDetails } from '../../../ui/format';
import { Input } from '../../../ui/Input';
import { List } from '../../../ui/List';
import { useLanguage, useWords } from '../../../ui/language';
import { Column, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { draftChange, visitSet } from '../data';
import { flatsOf, type Group, groupsWith } from '../groups';
import { VisitorPicture } from '../parts';
import { visitWords } from '../words';
import { isSecondTap } from './second-tap';
import { isUnfinished, withUndo } from './undoable';
import { guardWords } from './words';

/** Up to this many people can be told apart at a glance. */
const SEARCH_FROM = 4;

function InsideCard({ group }: { group: Group }): ReactElement {
  const words = useWords(guardWords);
  const { flags } = useWords(visitWords);
  const language = useLanguage();
  const action = useAction();
  const inside = group.filter(({ state }) => state === 'inside');
  const visitor = inside[0] ?? group[0];
  const flag = inside.flatMap((visit) => visit.flags)[0];

  function markExit(): Promise<void> {
    const exits = inside.map((visit) => draftChange(visit, { state: 'exited' }));
    // A flat that has not answered by now is no longer being waited for.
    const dropped = group.filter(isUnfinished).map((visit) => draftChange(visit, { state: 'cancelled' }));
    return withUndo([...exits, ...dropped], words.exited(visitor.visitorName));
  }

  return (
    <Card testID="inside-card">
      <Row gap="m">
        <VisitorPicture visit={visitor} photoSize={64} />
        <Column grow gap="none">
          <Text variant="display">{flatsOf(inside)}</Text>
          <Text variant="quiet">
            {joinDetails(
              visitor.visitorName,
              visitor.vehicleReg,
              words.since(formatWhen(visitor.entryAt ?? visitor.createdAt, now(), language)),
            )}
          </Text>
        </Column>
      </Row>
      {flag && <Notice tone="no" text={flags[flag]} />}
      <Problem of={action} />
      <Button
        icon={LogOut}
        label={words.markExit}
        onPress={() => isSecondTap('exit', visitor.groupId) || action.run(markExit)}
      />
    </Card>
  );
}

export default function Inside(): ReactElement {
  const words = useWords(guardWords);
  const [typed, setTyped] = useState('');
  const everyone = groupsWith(useRows(visitSet), ({ state }) => state === 'inside');
  const status = useSetStatus(visitSet);
  const wanted = compact(typed).toUpperCase();
  const matches = (group: Group): boolean =>
    compact(joinDetails(group[0].visitorName, group[0].vehicleReg, flatsOf(group)))
      .toUpperCase()
      .includes(wanted);
  return (
    <Screen scroll={false}>
      {(everyone.length >= SEARCH_FROM || typed !== '') && (
        <Input keyboard="search" label={words.searchInside} value={typed} onChangeText={setTyped} />
      )}
      <List
        items={everyone.filter(matches)}
        keyOf={([first]) => first.groupId}
        renderItem={(group) => <InsideCard group={group} />}
        empty={{ icon: Users, text: everyone.length ? words.nobodyMatches : words.nobodyInside }}
        status={everyone.length ? 'ready' : status}
      />
    </Screen>
  );
}
