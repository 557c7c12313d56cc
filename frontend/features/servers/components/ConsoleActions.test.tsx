import { notifyManager } from '@tanstack/react-query';
import { act, screen, type userEvent, within } from '@testing-library/react-native';

import { type FakeGameServer, startFakeGameServer } from '../../../dev/game-server/fakeGameServer';
import { renderConsole } from '../../../test/renderConsole';

// Jest has no native network layer, so requests go through the Node build of axios.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const USER_ID = 'steam_70000000000000001';

let gameServer: FakeGameServer;
let user: ReturnType<typeof userEvent.setup>;

async function pressButton(name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

async function pressDialogButton(dialogTitle: string, name: string) {
  const dialog = await screen.findByLabelText(dialogTitle);
  await user.press(within(dialog).getByRole('button', { name }));
}

function getPostRequests() {
  return gameServer.state.requests.filter(({ method }) => method === 'POST');
}

// The refresh that follows an action can finish after the test's last query.
beforeAll(() => notifyManager.setNotifyFunction(act));

beforeEach(async () => {
  gameServer = await startFakeGameServer();
  ({ user } = await renderConsole(gameServer));
  await screen.findByText('Juniper');
});

afterEach(() => gameServer.close());

it('kicks a player with the typed reason', async () => {
  await pressButton(/Juniper/);

  await user.paste(screen.getByLabelText('Reason'), 'Idle');
  await pressButton('Kick');

  expect(await screen.findByText('Kicked Juniper')).toBeOnTheScreen();
  expect(getPostRequests()).toMatchObject([
    { path: '/v1/api/kick', body: { userid: USER_ID, message: 'Idle' } },
  ]);
});

it('removes a banned player from the list', async () => {
  await pressButton(/Juniper/);

  await pressButton('Ban');
  await pressDialogButton('Ban Juniper?', 'Ban');

  expect(await screen.findByText('3 / 32')).toBeOnTheScreen();
  expect([...gameServer.state.bannedUserIds]).toEqual([USER_ID]);
});

it('sends no ban when the confirmation is cancelled', async () => {
  await pressButton(/Juniper/);

  await pressButton('Ban');
  await pressDialogButton('Ban Juniper?', 'Cancel');

  expect(screen.getByRole('button', { name: 'Ban' })).not.toBeBusy();
  expect(getPostRequests()).toEqual([]);
});

it('unbans a player who was banned from this phone', async () => {
  await pressButton(/Juniper/);
  await pressButton('Ban');
  await pressDialogButton('Ban Juniper?', 'Ban');
  await screen.findByText('Banned Juniper');

  await pressButton('Unban player');
  await user.press(screen.getByRole('radio', { name: 'Juniper' }));
  await pressButton('Unban');

  expect(await screen.findByText('Ban lifted')).toBeOnTheScreen();
  expect(gameServer.state.bannedUserIds.size).toBe(0);
});

it('schedules a shutdown after confirmation', async () => {
  await pressButton('Shut down');

  await user.press(screen.getByRole('radio', { name: '5 min' }));
  await user.paste(screen.getByLabelText('Message'), 'Update');
  await pressButton('Schedule shutdown');
  await pressDialogButton('Shut down in 5 min?', 'Shut down');

  expect(await screen.findByText('Shutdown scheduled')).toBeOnTheScreen();
  expect(getPostRequests()).toMatchObject([{ body: { waittime: 300, message: 'Update' } }]);
});

it('says that an unanswered save may still complete', async () => {
  gameServer.state.connectionResetCount = 1;

  await pressButton('Save now');

  expect(
    await screen.findByText('Server unreachable. The action may still complete.'),
  ).toBeOnTheScreen();
});

it('keeps the text of a broadcast that failed', async () => {
  gameServer.state.connectionResetCount = 1;
  await pressButton('Broadcast');

  await user.paste(screen.getByLabelText('Message'), 'Hello');
  await pressButton('Send');

  expect(await screen.findByText('Server unreachable')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

it('asks before it discards a typed broadcast', async () => {
  await pressButton('Broadcast');
  await user.paste(screen.getByLabelText('Message'), 'Hello');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
