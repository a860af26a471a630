import { listVisits, type Visit } from '@society-gate/core/visits/contract';
import { asOf } from '@society-gate/core/visits/deadlines';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { now } from '../../../sync/clock';
import { usePages } from '../../../sync/queries';
import { useRows } from '../../../sync/sets';
import { List } from '../../../ui/List';
import { useWords } from '../../../ui/language';
import { Screen } from '../../../ui/Screen';
import { visitSet } from '../data';
import { newestFirst } from '../groups';
import { VisitRow } from './VisitRow';
import { residentWords } from './words';

/** The latest visits come from the device, and older ones from the server as the list is scrolled. */
export default function History(): ReactElement {
  const words = useWords(residentWords);
  const latest = useRows(visitSet);
  const older = usePages(listVisits, {});
  const byId = new Map<string, Visit>([...older.items, ...latest].map((visit) => [visit.id, asOf(visit, now())]));
  return (
    <Screen scroll={false}>
      <List
        items={[...byId.values()].sort(newestFirst)}
        keyOf={({ id }) => id}
        renderItem={(visit) => <VisitRow visit={visit} />}
        empty={{ icon: Clock, text: words.nobodyYet }}
        status={older.status}
        onRetry={older.retry}
        onEndReached={older.loadMore}
      />
    </Screen>
  );
}
