import type { Alert } from '@society-gate/core/alerts/contract';
import { confirmAlert, DECISIONS, readVisit, type Visit, type VisitUpdate } from '@society-gate/core/visits/contract';
import { explain, problemOf } from '../../forms/problems';
import { closeAll, stack } from '../../navigation/stack';
import { selectedTab, selectTab } from '../../navigation/tabs';
import { alerts } from '../../platform/alerts';
import type { Notification, Press } from '../../platform/alerts.types';
import { signal } from '../../platform/signals';
import { send } from '../../sync/client';
import { actAs, session } from '../../sync/session';
import { joinDetails } from '../../ui/format';
import { wordsNow } from '../../ui/language';
import { showToast } from '../../ui/Toast';
import { sendAnswer } from './resident/answer';
import { homeTab } from './screens';
import { visitWords } from './words';

type Subject = { visitId: string; membershipId: string };

function quietNote(data: Subject, title: string, body: string): Notification {
  const channel = { id: 'visit-news', name: wordsNow(visitWords).channels.decided, loud: false };
  return { id: `${data.visitId}:news`, title, body, data, channel, actions: [] };
}

function describe({ visitorName, purpose, flatLabel }: Visit): string {
  return joinDetails(visitorName, wordsNow(visitWords).purposes[purpose], flatLabel);
}

function openCard(membershipId: string): void {
  actAs(membershipId);
  closeAll();
  selectTab(homeTab.key);
}

export async function ringForVisitor({ membershipId, data: { visitId = '' } }: Alert): Promise<void> {
  const visit = await send(confirmAlert, { id: visitId }, { membershipId });
  if (visit.state !== 'pending') return;
  const words = wordsNow(visitWords);
  signal('ring', words.atGate);
  // With notifications off, this is the only sign of a visitor for a flat or tab that is not on screen.
  if (session.get()?.membership?.id !== membershipId || !isHomeShown()) {
    const action = { label: words.see, onPress: () => openCard(membershipId) };
    showToast({ text: joinDetails(words.atGate, visit.flatLabel), action, durationMs: 20_000 });
  }
  await alerts.show({
    id: visitId,
    title: words.atGate,
    body: describe(visit),
    data: { visitId, membershipId },
    channel: { id: 'visit', name: words.channels.visit, loud: true },
    actions: (['approved', 'declined'] as const).map((id) => ({ id, label: words.answers[id] })),
  });
}

function isHomeShown(): boolean {
  return stack.get().length === 0 && (selectedTab.get() || homeTab.key) === homeTab.key;
}

export async function reportGuardsDecision({ membershipId, data: { visitId = '' } }: Alert): Promise<void> {
  const visit = await send(readVisit, { id: visitId }, { membershipId });
  const { byGuard, states } = wordsNow(visitWords);
  await alerts.show(
    quietNote({ visitId, membershipId }, `${byGuard}: ${states[visit.decision ?? visit.state]}`, describe(visit)),
  );
}

/** Takes the notification back once anyone has answered, or the time is up. */
export function withdrawIfSettled({ visitId, state }: VisitUpdate): void {
  if (state !== 'pending') alerts.withdraw(visitId);
}

export async function onVisitPress({ action, data }: Press): Promise<void> {
  const { visitId, membershipId } = data;
  if (!visitId || !membershipId) return;
  const state = DECISIONS.find((decision) => decision === action);
  if (!state) return openCard(membershipId);
  const { states, refusals, atGate } = wordsNow(visitWords);
  const subject = { visitId, membershipId };
  const note = await sendAnswer({ ...subject, state }).then(
    (visit) => quietNote(subject, states[state], describe(visit)),
    (error) => quietNote(subject, atGate, explain(problemOf(error), refusals)),
  );
  await alerts.withdraw(visitId);
  await alerts.show(note);
}
