import { type Instant, later, SECOND_MS } from '@society-gate/core/kit/time';
import type { Visit } from '@society-gate/core/visits/contract';
import { guardMayDecide } from '@society-gate/core/visits/rules';
import LogIn from 'lucide-react-native/icons/log-in';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useAction } from '../../../forms/action';
import { Problem } from '../../../forms/Problem';
import { useValue } from '../../../state/value';
import { online } from '../../../sync/health';
import { enqueue } from '../../../sync/writes';
import { Button, IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { joinDetails } from '../../../ui/format';
import { useWords } from '../../../ui/language';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { draftChange } from '../data';
import { flatsOf, type Group } from '../groups';
import { companyOf, STATE_LOOKS, StateBadge, VisitorPicture } from '../parts';
import { visitWords } from '../words';
import { CallFlat } from './CallFlat';
import { isSecondTap } from './second-tap';
import { isUnfinished, withUndo } from './undoable';
import { guardWords } from './words';

const OFFER_CALL_AFTER_MS = 45 * SECOND_MS;

function progressOf(visit: Visit, isOnline: boolean): keyof (typeof guardWords)['hi']['progress'] | undefined {
  if (visit.state === 'declined') return 'declined';
  if (visit.state === 'left_at_gate') return 'parcel';
  if (visit.state !== 'pending') return undefined;
  if (!isOnline) return 'offline';
  if (!visit.reachable) return 'notOnApp';
  return visit.alertedAt ? 'reached' : 'sending';
}

function FlatLine({ visit, now }: { visit: Visit; now: Instant }): ReactElement {
  const words = useWords(guardWords);
  const isOnline = useValue(online);
  const [isCalling, setCalling] = useState(false);
  const mustCall = guardMayDecide(visit, !isOnline);
  const mayCall = mustCall || (visit.state === 'pending' && now >= later(visit.createdAt, OFFER_CALL_AFTER_MS));
  const progress = progressOf(visit, isOnline);
  return (
    <Column gap="xs">
      <Row justify="space-between" wrap gap="xs">
        <Text variant="display">{visit.flatLabel}</Text>
        <StateBadge visit={visit} />
      </Row>
      {progress && (
        <Text variant="quiet" tone={STATE_LOOKS[visit.state].tone}>
          {words.progress[progress]}
        </Text>
      )}
      {mayCall && (
        <Button
          kind={mustCall ? 'main' : 'plain'}
          icon={Phone}
          label={words.callFlat}
          onPress={() => setCalling(true)}
        />
      )}
      {mayCall && isCalling && <CallFlat visit={visit} mayDecide={mustCall} onClose={() => setCalling(false)} />}
    </Column>
  );
}

export function WaitingCard({ group, now, onSeen }: { group: Group; now: Instant; onSeen(): void }): ReactElement {
  const words = useWords(guardWords);
  const { purposes } = useWords(visitWords);
  const action = useAction();
  const [visitor] = group;
  const approved = group.filter(({ state }) => state === 'approved');
  const unfinished = group.filter(isUnfinished);
  const letIn = (): Promise<void> => enqueue(approved.map((visit) => draftChange(visit, { state: 'inside' })));
  const cancel = (): Promise<void> =>
    withUndo(
      unfinished.map((visit) => draftChange(visit, { state: 'cancelled' })),
      words.cancelled,
    );
  return (
    <Card tone={STATE_LOOKS[(approved[0] ?? unfinished[0] ?? visitor).state].tone} testID="waiting-card">
      {group.map((visit) => (
        <FlatLine key={visit.id} visit={visit} now={now} />
      ))}
      <Row>
        <VisitorPicture visit={visitor} />
        <Column grow gap="none">
          <Text variant="label">{visitor.visitorName}</Text>
          <Text variant="quiet">{joinDetails(companyOf(visitor), purposes[visitor.purpose], visitor.vehicleReg)}</Text>
        </Column>
        {unfinished.length > 0 && (
          <IconButton
            icon={X}
            label={words.cancel}
            onPress={() => isSecondTap('cancel', visitor.groupId) || action.run(cancel)}
          />
        )}
      </Row>
      <Problem of={action} />
      {approved.length > 0 && (
        <Button
          kind="yes"
          icon={LogIn}
          label={approved.length < group.length ? words.letInFor(flatsOf(approved)) : words.letIn}
          onPress={() => isSecondTap('main', visitor.groupId) || action.run(letIn)}
        />
      )}
      {unfinished.length === 0 && (
        <Button label={words.ok} onPress={() => isSecondTap('main', visitor.groupId) || onSeen()} />
      )}
    </Card>
  );
}
