import { preferences } from '../src/platform/preferences';
import { secrets } from '../src/platform/secrets';
import { openShelf } from '../src/platform/storage';

const { disk } = jest.requireMock('react-native-mmkv');

afterEach(() => {
  disk.isFull = false;
});

test('a shelf keeps its records apart from the other’s, and reads them by prefix', async () => {
  await openShelf('outbox').write({ 'entry:1': 'one', 'entry:2': 'two', 'photo:1': 'jpeg' });
  await openShelf('outbox').write({ 'entry:2': null });
  expect([...(await openShelf('outbox').readAll('entry:'))]).toEqual([['entry:1', 'one']]);
  expect(await openShelf('cache').read('entry:1')).toBeUndefined();
});

test('a full disk fails a shelf’s write, and a preference holds in memory', async () => {
  disk.isFull = true;
  await expect(openShelf('outbox').write({ 'entry:3': 'three' })).rejects.toThrow();
  preferences.set('language', 'hi');
  expect(preferences.get('language')).toBe('hi');
});

test('each secret is stored and removed by itself', async () => {
  await secrets.set('first', 'a');
  await secrets.set('second', 'b');
  await secrets.remove('first');
  expect([await secrets.get('first'), await secrets.get('second')]).toEqual([undefined, 'b']);
});
