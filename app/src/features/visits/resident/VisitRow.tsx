import type { Visit } from '@society-gate/core/visits/contract';
import { memo, type ReactElement } from 'react';
import { now } from '../../../sync/clock';
import { formatWhen, joinDetails } from '../../../ui/format';
import { ListRow } from '../../../ui/ListRow';
import { useLanguage, useWords } from '../../../ui/language';
import { companyOf, StateBadge, VisitorPicture } from '../parts';
import { visitWords } from '../words';

/** Memoised, because Home draws again every second. */
export const VisitRow = memo(function VisitRow({ visit }: { visit: Visit }): ReactElement {
  const words = useWords(visitWords);
  const when = formatWhen(visit.createdAt, now(), useLanguage());
  const flags = visit.flags.map((flag) => words.flags[flag]);
  return (
    <ListRow
      leading={<VisitorPicture visit={visit} />}
      title={visit.visitorName}
      detail={joinDetails(
        companyOf(visit),
        words.purposes[visit.purpose],
        when,
        visit.reason && words.byGuard,
        ...flags,
      )}
      trailing={<StateBadge visit={visit} />}
    />
  );
});
