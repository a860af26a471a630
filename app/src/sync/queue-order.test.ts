import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextTurn } from './queue-order';

const NOW_MS = 1_000_000;
const WRITES = { create: { urgentForMs: 1000 }, change: {}, photo: { bulky: true } };

const entry = (lane, name, ageMs = 5000) => ({ lane, name, createdAt: new Date(NOW_MS - ageMs).toISOString() });

function sendOrder(entries, isReady = () => true) {
  const sent = [];
  const next = () =>
    nextTurn(
      entries.filter((waiting) => !sent.includes(waiting)),
      ({ name }) => WRITES[name],
      isReady,
      NOW_MS,
    );
  for (let turn = next(); turn; turn = next()) sent.push(turn.entry);
  return sent.map((done) => entries.indexOf(done));
}

const queues = fc.array(
  fc.tuple(fc.nat(3), fc.constantFrom('create', 'change', 'photo'), fc.nat(2000)).map((parts) => entry(...parts)),
);

test('everything is sent once, each lane in order, and photos last', () => {
  fc.assert(
    fc.property(queues, (entries) => {
      const order = sendOrder(entries);
      expect(order.toSorted((a, b) => a - b)).toEqual([...entries.keys()]);
      const steps = order.filter((index) => entries[index].name !== 'photo');
      expect(order.slice(0, steps.length)).toEqual(steps);
      for (const lane of [0, 1, 2, 3]) {
        const inLane = steps.filter((index) => entries[index].lane === lane);
        expect(inLane).toEqual(inLane.toSorted((a, b) => a - b));
      }
    }),
    { seed: 1 },
  );
});

test('a visitor who is waiting now goes ahead of the backlog', () => {
  expect(sendOrder([entry('a', 'create'), entry('a', 'change'), entry('b', 'create', 10)])).toEqual([2, 0, 1]);
});

test('an entry that is not ready holds up its own lane and no other', () => {
  const entries = [
    entry('a', 'create'),
    entry('a', 'photo'),
    entry('a', 'change'),
    entry('b', 'create'),
    entry('b', 'photo'),
  ];
  expect(sendOrder(entries, (waiting) => waiting !== entries[0])).toEqual([3, 4]);
});
