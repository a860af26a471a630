import type { VisitUpdate } from '@society-gate/core/visits/contract';
import { showNewAlerts } from '../features/alerts/inbox';
import { shareLanguage } from '../features/auth/sign-in';
import { onVisitPress, reportGuardsDecision, ringForVisitor, withdrawIfSettled } from '../features/visits/alerts';
import { resetStack } from '../navigation/stack';
import { selectTab } from '../navigation/tabs';
import { alerts } from '../platform/alerts';
import { createValue } from '../state/value';
import { coalesced } from '../sync/catch-up';
import { session } from '../sync/session';
import { startSync } from '../sync/start';
import { language } from '../ui/language';
import { WORKSPACES } from './workspaces';

export const started = createValue(false);

function actorKey(): string {
  return session.get()?.membership?.id ?? session.get()?.user.id ?? '';
}

/** One role's screens never stay open for the next. */
function followActor(): void {
  let actor = actorKey();
  resetStack(actor);
  session.subscribe(() => {
    if (actorKey() === actor) return;
    actor = actorKey();
    resetStack(actor);
    selectTab('');
    shareLanguage();
  });
}

export function startApp(): void {
  const ready = startSync({
    setsOf: (role) => WORKSPACES[role].sets,
    checkInbox: coalesced(() => showNewAlerts({ visit: ringForVisitor, visit_decided: reportGuardsDecision })),
    onEvent: (event, payload) => event === 'visit_update' && withdrawIfSettled(payload as VisitUpdate),
  }).then(() => {
    followActor();
    language.subscribe(shareLanguage);
    shareLanguage();
    started.set(true);
  });
  alerts.onPress((press) => ready.then(() => onVisitPress(press)));
}
