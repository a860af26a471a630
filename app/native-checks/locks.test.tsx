import { exclusively } from '../src/platform/locks';

test('a job waits for the one before it of its name, even if that fails, and for no other', async () => {
  let fail: (error: Error) => void = () => undefined;
  const first = exclusively('outbox', () => new Promise((_, reject) => (fail = reject)));
  const secondJob = jest.fn(async () => 'sent');
  const second = exclusively('outbox', secondJob);

  expect(await exclusively('inbox', async () => 'read')).toBe('read');
  expect(secondJob).not.toHaveBeenCalled();

  fail(new Error('No network'));
  await expect(first).rejects.toThrow('No network');
  expect(await second).toBe('sent');
});
