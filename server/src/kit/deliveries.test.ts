import { MINUTE_MS } from '@society-gate/core/kit/time';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { makeSociety } from '../testing/test-society';

test('a push names nobody, is retried until it goes, and is dropped with its visit', async () => {
  const sent = [];
  let isDown = true;
  const send = async (message) => (isDown ? Promise.reject(new Error('down')) : void sent.push(message));
  const server = await startTestServer({ pushSender: { send } });
  onTestFinished(() => server.close());
  const society = await makeSociety(server);

  await society.logVisit();
  await server.sweep();
  server.pass(4 * MINUTE_MS);
  const { id } = await society.logVisit();
  await server.sweep();
  isDown = false;
  for (let round = 0; round < 2; round++) {
    server.pass(MINUTE_MS);
    await server.sweep();
  }
  const push = {
    to: expect.any(String),
    title: 'गेट पर कोई आया है',
    body: 'जवाब देने के लिए ऐप खोलें।',
    data: { visitId: id },
    categoryId: 'visit',
  };
  expect(sent).toEqual([push, push]);
});
