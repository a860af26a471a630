import { earlier, type Instant, later, SECOND_MS } from '../kit/time';
import type { Visit } from './contract';
import { asOf } from './deadlines';

type Required = 'id' | 'societyId' | 'flatId' | 'flatLabel' | 'gateId' | 'visitorName' | 'purpose' | 'loggedBy';

/** What is known of a visit when it is logged. One that needs no answer also gives its state. */
export type Entry = Pick<Visit, Required> &
  Partial<Visit> & { answerSeconds: number; occurredAt?: Instant; settledAtGate?: boolean };

/** A new visit. The server stores this, and a phone shows it while the entry waits to be sent. */
export function startVisit({ answerSeconds, occurredAt, settledAtGate, ...known }: Entry, now: Instant): Visit {
  const createdAt = earlier(occurredAt ?? now, now);
  const visit: Visit = {
    version: 1,
    gateName: null,
    visitorPhone: null,
    company: null,
    vehicleReg: null,
    photoRef: null,
    source: 'manual',
    sourceId: null,
    state: 'pending',
    reachable: true,
    offline: false,
    flags: [],
    decision: null,
    decidedBy: null,
    reason: null,
    createdAt,
    receivedAt: now,
    answerBy: settledAtGate ? createdAt : later(createdAt, answerSeconds * SECOND_MS),
    alertedAt: null,
    decidedAt: null,
    entryAt: null,
    exitAt: null,
    ...known,
    groupId: known.groupId ?? known.id,
  };
  return asOf(visit, now);
}
