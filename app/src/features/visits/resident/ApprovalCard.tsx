import type { RequestedState, Visit } from '@society-gate/core/visits/contract';
import { isParcel } from '@society-gate/core/visits/rules';
import { useMachine } from '@xstate/react';
import Check from 'lucide-react-native/icons/check';
import Package from 'lucide-react-native/icons/package';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useExplanation } from '../../../forms/problems';
import { useActing } from '../../../sync/session';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { joinDetails } from '../../../ui/format';
import { useWords } from '../../../ui/language';
import { Column, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { companyOf, STATE_LOOKS, StateBadge, VisitorPicture } from '../parts';
import { visitWords } from '../words';
import { answerMachine } from './answer';
import { residentWords } from './words';

function useOutcome(visit: Visit, userId: string): string | undefined {
  const { refusals, byGuard } = useWords(visitWords);
  const { told } = useWords(residentWords);
  if (visit.state === 'pending') return undefined;
  if (visit.state === 'expired') return refusals.visit_expired;
  if (visit.reason) return byGuard;
  return visit.decidedBy === userId ? told : refusals.already_decided;
}

export function ApprovalCard({ visit }: { visit: Visit }): ReactElement {
  const words = useWords(visitWords);
  const { gotParcel } = useWords(residentWords);
  const { user, membership } = useActing();
  const [snapshot, dispatch] = useMachine(answerMachine);
  const problem = useExplanation(snapshot.context.problem, words.refusals);
  const outcome = useOutcome(visit, user.id);
  const isPending = visit.state === 'pending';
  const sending = (state: RequestedState): { busy: boolean; onPress(): void } => ({
    busy: snapshot.matches('sending') && snapshot.context.answer?.state === state,
    onPress: () => dispatch({ type: 'answer', answer: { visitId: visit.id, membershipId: membership.id, state } }),
  });
  return (
    <Card tone={STATE_LOOKS[visit.state].tone} testID="approval-card">
      <Row justify="space-between" wrap>
        {isPending && (
          <Text variant="label" tone="waiting">
            {words.atGate}
          </Text>
        )}
        <StateBadge visit={visit} />
      </Row>
      <Row gap="m">
        <VisitorPicture visit={visit} photoSize={96} />
        <Column grow gap="none">
          <Text variant="title">{visit.visitorName}</Text>
          <Text variant="quiet">
            {joinDetails(
              companyOf(visit),
              words.purposes[visit.purpose],
              visit.vehicleReg,
              visit.gateName ?? words.mainGate,
            )}
          </Text>
        </Column>
      </Row>
      {outcome && <Text>{outcome}</Text>}
      {problem && problem !== outcome && (isPending || visit.state === 'left_at_gate') && (
        <Notice tone="no" text={problem} />
      )}
      {isPending && (
        <Row wrap>
          <Button grow kind="danger" icon={X} label={words.answers.declined} {...sending('declined')} />
          <Button grow kind="main" icon={Check} label={words.answers.approved} {...sending('approved')} />
        </Row>
      )}
      {isPending && isParcel(visit) && (
        <Button icon={Package} label={words.answers.left_at_gate} {...sending('left_at_gate')} />
      )}
      {visit.state === 'left_at_gate' && <Button icon={Check} label={gotParcel} {...sending('collected')} />}
    </Card>
  );
}
