import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '../kit/refusal';
import { HOUR_MS, later, MINUTE_MS } from '../kit/time';
import { PURPOSES, REQUESTED_STATES } from './contract';
import { startVisit } from './entry';
import { applyChange } from './rules';

const START = '2027-03-10T04:00:00.000Z';
const ACTORS = [
  { userId: 'guard', role: 'guard' },
  { userId: 'one', role: 'resident' },
  { userId: 'two', role: 'resident' },
];

const step = fc.record({
  actor: fc.constantFrom(...ACTORS),
  state: fc.constantFrom(...REQUESTED_STATES),
  afterMs: fc.constantFrom(0, 1000, 1000, 6 * MINUTE_MS, 2 * HOUR_MS),
  isQueued: fc.boolean(),
  offline: fc.boolean(),
});

/** Plays any steps by anyone, and shows `check` each one's outcome. `after` is missing for a refusal. */
function forEveryStep(check) {
  fc.assert(
    fc.property(fc.constantFrom(...PURPOSES), fc.array(step, { maxLength: 12 }), (purpose, steps) => {
      let now = START;
      let before = startVisit({ id: 'v', purpose, answerSeconds: 300 }, now);
      for (const { actor, state, afterMs, isQueued, offline } of steps) {
        const change = { state, offline, reason: 'intercom', occurredAt: isQueued ? now : undefined };
        now = later(now, afterMs);
        let after: typeof before | undefined;
        try {
          after = applyChange(before, change, actor, now);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
        check({ before, after, change, actor, now });
        before = after ?? before;
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
}

test('the first decision stands for good', () => {
  forEveryStep(({ before, after = before }) => {
    if (before.decision) expect([after.decision, after.decidedBy]).toEqual([before.decision, before.decidedBy]);
  });
});

test('nobody is inside without an approval or a flag, or leaves before entering', () => {
  forEveryStep(({ after }) => {
    if (after?.entryAt) expect(after.decision === 'approved' || after.flags.length > 0).toBe(true);
    if (after?.state === 'exited') expect(after.exitAt >= after.entryAt).toBe(true);
  });
});

test('a Let in that has happened is always recorded', () => {
  forEveryStep(({ after, change, actor }) => {
    if (actor.role === 'guard' && change.state === 'inside' && change.occurredAt)
      expect(after?.entryAt).toBeTypeOf('string');
  });
});

test('repeating a step changes nothing', () => {
  forEveryStep(({ after, change, actor, now }) => {
    if (after) expect(applyChange(after, change, actor, now)).toBe(after);
  });
});

test('a resident decides only within the answer time', () => {
  forEveryStep(({ after }) => {
    if (after?.decidedBy && after.decidedBy !== 'guard') expect(after.decidedAt < after.answerBy).toBe(true);
  });
});
