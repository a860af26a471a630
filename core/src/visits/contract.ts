import * as v from 'valibot';
import { ById, blankable, freeText, Id, Jpeg, listOf, Moment, Name, Nothing, Phone, Plate } from '../kit/fields';
import { operation } from '../kit/operation';

export const PURPOSES = ['guest', 'delivery', 'cab', 'service', 'courier'] as const;
export type Purpose = (typeof PURPOSES)[number];

export const DECISIONS = ['approved', 'declined', 'left_at_gate'] as const;
export type Decision = (typeof DECISIONS)[number];

/** The states that a person can ask for. The rest are reached by time alone. */
export const REQUESTED_STATES = [...DECISIONS, 'inside', 'exited', 'cancelled', 'collected'] as const;
export type RequestedState = (typeof REQUESTED_STATES)[number];

export const VISIT_STATES = ['pending', ...REQUESTED_STATES, 'expired', 'lapsed', 'exit_not_recorded'] as const;
export type VisitState = (typeof VISIT_STATES)[number];

/** How a guard learnt the flat's answer. The app offers these as tiles; other clients may send their own words. */
export const REASONS = ['intercom', 'visitor_phoned', 'sent_someone', 'resident_at_gate', 'no_answer'] as const;
export type Reason = (typeof REASONS)[number];

/** Something that happened at the gate against the record, kept for the office to see. */
export const VISIT_FLAGS = ['entered_after_decline', 'entered_without_approval'] as const;
export type VisitFlag = (typeof VISIT_FLAGS)[number];

const text = v.nullable(v.string());

export const Visit = v.object({
  id: v.string(),
  version: v.number(),
  societyId: v.string(),
  /** Shared by the visits of one person who came for several flats. */
  groupId: v.string(),
  /** Null for staff who work for the whole society. */
  flatId: text,
  flatLabel: text,
  gateId: v.string(),
  gateName: text,
  visitorName: v.string(),
  visitorPhone: text,
  purpose: v.picklist(PURPOSES),
  company: text,
  vehicleReg: text,
  photoRef: text,
  source: v.picklist(['manual', 'preapproval', 'pass', 'temp_pass']),
  /** The pre-approval, certificate or temporary pass that let the visitor in. */
  sourceId: text,
  state: v.picklist(VISIT_STATES),
  /** Whether anyone in the flat was signed in to be alerted. */
  reachable: v.boolean(),
  /** Whether the guard's phone had no network for some step. */
  offline: v.boolean(),
  flags: v.array(v.picklist(VISIT_FLAGS)),
  loggedBy: v.string(),
  decision: v.nullable(v.picklist(DECISIONS)),
  decidedBy: text,
  /** Set only where a guard recorded the decision. */
  reason: text,
  /** When it happened. `receivedAt` is when the server heard of it. */
  createdAt: v.string(),
  receivedAt: v.string(),
  answerBy: v.string(),
  alertedAt: text,
  decidedAt: text,
  entryAt: text,
  exitAt: text,
});
export type Visit = v.InferOutput<typeof Visit>;

/** The payload of the socket event `visit_update`. */
export interface VisitUpdate extends Pick<Visit, 'state' | 'visitorName' | 'purpose'> {
  visitId: string;
  visit: Visit;
}

export const VisitorDetails = v.object({
  visitorName: Name,
  purpose: v.picklist(PURPOSES, 'required'),
  company: blankable(freeText(40)),
  visitorPhone: blankable(Phone),
  vehicleReg: blankable(Plate),
});

/** What every record made on a gate phone says about its making. */
export const atTheGate = {
  occurredAt: v.optional(Moment),
  offline: v.optional(v.boolean(), false),
};

export const createVisit = operation({
  name: 'visit.create',
  summary: 'Log a visitor and ask the flat',
  method: 'POST',
  path: '/visits',
  access: ['guard'],
  queues: true,
  input: v.object({
    ...VisitorDetails.entries,
    ...atTheGate,
    id: v.optional(Id),
    groupId: v.optional(Id),
    flatId: Id,
    gateId: v.optional(Id),
    /** The guard dealt with the visitor before this could be sent, so nobody is rung. */
    settledAtGate: v.optional(v.boolean(), false),
  }),
  output: Visit,
  refusals: { id_in_use: 409 },
});

export const changeVisit = operation({
  name: 'visit.change',
  summary: 'Decide, let in, mark the exit, cancel or hand over a parcel',
  method: 'PATCH',
  path: '/visits/:id',
  access: ['guard', 'resident'],
  queues: true,
  input: v.object({
    ...atTheGate,
    id: Id,
    state: v.picklist(REQUESTED_STATES, 'invalid'),
    reason: blankable(freeText(120)),
  }),
  output: Visit,
  refusals: { already_decided: 409, visit_expired: 409, visit_cancelled: 409, flat_may_answer: 409, wrong_state: 409 },
});

export const listVisits = operation({
  name: 'visit.list',
  summary: 'Visits, newest first. Guards see the last 24 hours and what is still open; residents see their own flat',
  method: 'GET',
  path: '/visits',
  access: ['guard', 'resident', 'admin'],
  input: v.object({ state: v.optional(v.picklist(VISIT_STATES, 'invalid')), after: v.optional(Id) }),
  output: listOf(Visit),
});

export const listCurrentVisits = operation({
  name: 'visit.list_current',
  summary: 'What a phone keeps: every open visit, and the latest of the rest',
  method: 'GET',
  path: '/visits/current',
  access: ['guard', 'resident'],
  input: Nothing,
  output: listOf(Visit),
});

export const readVisit = operation({
  name: 'visit.read',
  summary: 'One visit',
  method: 'GET',
  path: '/visits/:id',
  access: ['guard', 'resident', 'admin'],
  input: ById,
  output: Visit,
});

export const confirmAlert = operation({
  name: 'visit.confirm_alert',
  summary: "Tell the gate that the visit has reached a resident's phone",
  method: 'POST',
  path: '/visits/:id/alerted',
  access: ['resident'],
  input: ById,
  output: Visit,
});

export const attachPhoto = operation({
  name: 'visit.attach_photo',
  summary: "Add the visitor's photo to a visit and to the rest of its group",
  method: 'PUT',
  path: '/visits/:id/photo',
  access: ['guard'],
  queues: true,
  input: v.object({ id: Id, jpeg: Jpeg }),
  output: Visit,
  refusals: { bad_photo: 422 },
});

export const readVisitPhoto = operation({
  name: 'visit.read_photo',
  summary: "The visitor's photo",
  method: 'GET',
  path: '/visits/:id/photo',
  access: ['guard', 'resident', 'admin'],
  input: ById,
  output: v.object({ jpeg: v.string() }),
});
