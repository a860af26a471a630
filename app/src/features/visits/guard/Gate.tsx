import { HOUR_MS, type Instant, later, MINUTE_MS, SECOND_MS } from '@society-gate/core/kit/time';
import type { Visit } from '@society-gate/core/visits/contract';
import { asOf } from '@society-gate/core/visits/deadlines';
import Fence from 'lucide-react-native/icons/fence';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { open } from '../../../navigation/stack';
import { preferences } from '../../../platform/preferences';
import { signal } from '../../../platform/signals';
import { useNow } from '../../../sync/clock';
import { useRows } from '../../../sync/sets';
import { joinDetails } from '../../../ui/format';
import { List } from '../../../ui/List';
import { useWords, wordsNow } from '../../../ui/language';
import { Screen } from '../../../ui/Screen';
import { Tile } from '../../../ui/Tile';
import { visitSet } from '../data';
import { type Group, groupsWith } from '../groups';
import { newEntryScreen } from '../screens';
import { visitWords } from '../words';
import { WaitingCard } from './WaitingCard';
import { guardWords } from './words';

const SEEN_KEY = 'answers-seen';
const SEEN_KEPT = 100;

function needsGuard(visit: Visit, now: Instant, seen: readonly string[]): boolean {
  if (visit.state === 'pending' || visit.state === 'approved') return true;
  if (visit.state === 'expired') return now < later(visit.answerBy, HOUR_MS);
  const isRefused = visit.state === 'declined' || visit.state === 'left_at_gate';
  return isRefused && !seen.includes(visit.id) && now < later(visit.decidedAt ?? now, 10 * MINUTE_MS);
}

/** The guard is watching the road, so each answer from a flat sounds and vibrates. */
function useAnswerSignals(visits: readonly Visit[]): void {
  const waiting = useRef(new Set<string>());
  useEffect(() => {
    for (const { id, state, decision, reason, flatLabel } of visits) {
      if (state === 'pending') waiting.current.add(id);
      else if (waiting.current.delete(id) && decision && !reason) {
        signal(decision === 'approved' ? 'yes' : 'no', joinDetails(flatLabel, wordsNow(visitWords).states[decision]));
      }
    }
  }, [visits]);
}

export default function Gate(): ReactElement {
  const words = useWords(guardWords);
  const now = useNow(SECOND_MS);
  const stored = useRows(visitSet);
  const [seen, setSeen] = useState<string[]>(() => JSON.parse(preferences.get(SEEN_KEY) ?? '[]'));
  useAnswerSignals(stored);

  function markSeen(group: Group): void {
    const next = [...seen, ...group.map(({ id }) => id)].slice(-SEEN_KEPT);
    preferences.set(SEEN_KEY, JSON.stringify(next));
    setSeen(next);
  }

  const visits = stored.map((visit) => asOf(visit, now));
  return (
    <Screen
      scroll={false}
      footer={
        <Tile main size="large" icon={UserPlus} label={words.newEntry} onPress={() => open(newEntryScreen, {})} />
      }
    >
      <List
        items={groupsWith(visits, (visit) => needsGuard(visit, now, seen))}
        keyOf={([first]) => first.groupId}
        renderItem={(group) => <WaitingCard group={group} now={now} onSeen={() => markSeen(group)} />}
        empty={{ icon: Fence, text: words.nobodyWaiting }}
      />
    </Screen>
  );
}
