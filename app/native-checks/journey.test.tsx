import notifee from '@notifee/react-native';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../src/shell/App';
import { startApp } from '../src/shell/start';

configure({ asyncUtilTimeout: 30_000 });
startApp();

beforeEach(async () => {
  await render(<App />);
  // The server's replies arrive when they will, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

async function tap(...labels) {
  for (const label of labels) await fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
}

const see = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const become = (persona) => tap('Settings', 'Switch flat or role', persona);

async function post(path, body, token) {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
  return (await fetch(process.env.API_URL + path, { method: 'POST', headers, body: JSON.stringify(body) })).json();
}

test('a new phone chooses a language and signs in', async () => {
  expect(Platform.OS).toBe(process.env.PLATFORM);
  await see('अपनी भाषा चुनें');
  await tap('English', 'Next');
  await see('The guard makes an entry');
  await tap('Skip');
  await type('Mobile number', '123');
  await tap('Send code');
  await see(/10-digit mobile number/);
  await tap(/^Guard ·/);
  await see('Online');
});

test('the guard logs a visitor, the resident approves, and the guard lets in and marks the exit', async () => {
  await tap('New entry', 'Photo');
  await see(/The camera did not open/);
  await tap('OK');
  await type('Name', `Gopal on ${Platform.OS}`);
  await tap('Next', '1', '0', '1', 'A-101', 'Ask the flat');
  await see('Sending to the flat');
  await see('Online');

  await become(/नीलम/);
  await see('Someone is at the gate');
  await tap('Approve');
  await see('The guard has your answer.');
  await tap('History');
  await see('Left');

  await become(/^Guard ·/);
  await tap('Let in', /^Inside now/);
  await fireEvent.press((await screen.findAllByLabelText('Mark exit'))[0]);
  await see(`Gopal on ${Platform.OS} has left`);
});

test('a notification’s button answers for the resident', async () => {
  await become(/विवेक/);
  await see('A-101');
  const { token } = await post('/demo/sign-in', { phone: '9000000001' });
  const flats = await (
    await fetch(`${process.env.API_URL}/flats`, { headers: { authorization: `Bearer ${token}` } })
  ).json();
  const { id } = await post(
    '/visits',
    { flatId: flats.items.find(({ label }) => label === 'A-101').id, visitorName: '<b>Bala', purpose: 'cab' },
    token,
  );
  const shown = () => notifee.displayNotification.mock.calls.flat().find((notification) => notification.id === id);
  await waitFor(() => expect(shown()?.body).toBe(`${Platform.OS === 'android' ? '&lt;' : '<'}b>Bala · Cab · A-101`));

  const [[onEvent]] = notifee.onBackgroundEvent.mock.calls;
  await onEvent({ type: 2, detail: { notification: shown(), pressAction: shown().android.actions[1].pressAction } });
  expect(notifee.displayNotification).toHaveBeenLastCalledWith(expect.objectContaining({ title: 'Declined' }));
});

test('the office opens each of its screens, previews a roster and signs out', async () => {
  await become(/^Office bearer ·/);
  await tap(/^A-101 ·/);
  await see('Who lives here?');
  await tap('Close', 'Add a block');
  await see('Like A or Tower 2');
  await tap('Close', 'Add flats');
  await see('No block');
  await tap('Back', 'People', /^रेखा नायर ·/);
  await see('Remove from the society');
  await tap('Close', 'Invite');
  await see('Who are they?');
  await tap('Back', 'Import roster', 'Choose a file');
  await see('1 will be invited');
  await tap('Back', 'Settings', 'Sign out', 'Yes, sign out');
  await see('Send code');
});
