import type { Page } from '@playwright/test';

import { DEV_ADMIN_PASSWORD, type FakeGameServer } from '../dev/game-server/fakeGameServer';
import { expect, openTab } from './support/fixtures';
import { test } from './support/gameServerFixture';

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function openConsole(page: Page, gameServer: FakeGameServer, password = DEV_ADMIN_PASSWORD) {
  await page.goto('/servers');
  await pressButton(page, 'Add server');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Home');
  await page.getByLabel('Host').fill(`http://127.0.0.1:${gameServer.port}/v1/api`);
  await page.getByLabel('Admin password').fill(password);
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /^Home/ }).click();
}

function getPostBodies(gameServer: FakeGameServer) {
  return gameServer.state.requests
    .filter(({ method }) => method === 'POST')
    .map(({ body }) => body);
}

test('acceptance 9: a wrong password shows "Wrong admin password"', async ({
  page,
  gameServer,
}) => {
  await openConsole(page, gameServer, 'wrong');

  await expect(page.getByText('Wrong admin password')).toBeVisible();
});

test('acceptance 10: a broadcast is blocked at 201 characters and sent at 200', async ({
  page,
  gameServer,
}) => {
  await openConsole(page, gameServer);
  await pressButton(page, 'Broadcast');

  await page.getByLabel('Message').fill('a'.repeat(201));
  await pressButton(page, 'Send');
  await expect(page.getByText('Use 200 characters or fewer.')).toBeVisible();

  await page.getByLabel('Message').fill('a'.repeat(200));
  await pressButton(page, 'Send');
  await expect(page.getByText('Broadcast sent')).toBeVisible();
  expect(getPostBodies(gameServer)).toEqual([{ message: 'a'.repeat(200) }]);
});

test('a double tap on "Save now" sends one request', async ({ page, gameServer }) => {
  await openConsole(page, gameServer);

  await page.getByRole('button', { name: 'Save now' }).dblclick();

  await expect(page.getByText('World saved')).toBeVisible();
  expect(getPostBodies(gameServer)).toEqual([{}]);
});

test('the console refreshes when its tab is opened again', async ({ page, gameServer }) => {
  await openConsole(page, gameServer);
  await expect(page.getByText('Juniper')).toBeVisible();
  await openTab(page, 'Tracker');
  gameServer.state.players = [];

  await openTab(page, 'More');

  await expect(page.getByText('Nobody is online')).toBeVisible();
});
