import { type Instant, indiaDay, later, MINUTE_MS, SECOND_MS } from '@society-gate/core/kit/time';
import type { Visit } from '@society-gate/core/visits/contract';
import { asOf } from '@society-gate/core/visits/deadlines';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useNow } from '../../../sync/clock';
import { useRows, useSetStatus } from '../../../sync/sets';
import { Empty, Pending } from '../../../ui/Empty';
import { useWords } from '../../../ui/language';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { AlertsBanner } from '../../alerts/AlertsBanner';
import { visitSet } from '../data';
import { newestFirst } from '../groups';
import { ApprovalCard } from './ApprovalCard';
import { VisitRow } from './VisitRow';
import { residentWords } from './words';

/** A card outlasts its answer, so that the rest of the family sees what became of it. */
function hasCard(visit: Visit, now: Instant): boolean {
  if (visit.state === 'pending' || visit.state === 'left_at_gate') return true;
  const settledAt = visit.state === 'expired' ? visit.answerBy : visit.decidedAt;
  const isOver = ['cancelled', 'collected', 'exited'].includes(visit.state);
  return !isOver && settledAt !== null && now < later(settledAt, MINUTE_MS);
}

export default function Home(): ReactElement {
  const words = useWords(residentWords);
  const now = useNow(SECOND_MS);
  const status = useSetStatus(visitSet);
  const visits = useRows(visitSet)
    .map((visit) => asOf(visit, now))
    .sort(newestFirst);
  // A newcomer's card goes below the others, never under a finger that is about to answer one of them.
  const cards = visits
    .filter((visit) => hasCard(visit, now))
    .reverse()
    .sort((a, b) => Number(a.state === 'left_at_gate') - Number(b.state === 'left_at_gate'));
  const today = visits.filter(
    (visit) => !cards.includes(visit) && (visit.state === 'inside' || indiaDay(visit.createdAt) === indiaDay(now)),
  );
  return (
    <Screen>
      {cards.map((visit) => (
        <ApprovalCard key={visit.id} visit={visit} />
      ))}
      <AlertsBanner />
      <Pending status={status} />
      {today.length > 0 && (
        <Section title={words.today}>
          {today.map((visit) => (
            <VisitRow key={visit.id} visit={visit} />
          ))}
        </Section>
      )}
      {status === 'ready' && cards.length + today.length === 0 && <Empty icon={House} text={words.nobodyToday} />}
    </Screen>
  );
}
