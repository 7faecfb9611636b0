import type { Page } from '@playwright/test';
import type { Json, User } from '../support/client';
import { openSettings, signIn } from './support/account';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton } from './support/locators';
import { dropResponses } from './support/network';

const getThread = (page: Page) => page.getByRole('log');
const getMessageField = (page: Page) => page.getByRole('textbox', { name: 'Message' });

async function openEmptyChat(page: Page) {
  await getButton(page, 'Chat').click();
  await expect(page.getByText('No messages yet')).toBeVisible();
}

async function sendMessage(page: Page, text: string) {
  await getMessageField(page).fill(text);
  await getButton(page, 'Send').click();
}

async function requestSignOutFromChat(page: Page) {
  await getButton(page, 'Back').click();
  await expect(getMessageField(page)).toBeHidden();
  await getButton(page, 'Back').click();
  await openSettings(page);
  await getButton(page, /^Sign out \S+@/).click();
}

async function fetchStoredTexts(user: User, callUp: Json) {
  const { items } = await user.get(`/call-ups/${callUp.id}/messages`);
  return items.map(({ text }: Json) => text).reverse();
}

test('messages arrive live, with an unread mark until the chat is opened', async ({
  world,
  open,
}) => {
  const { organizer, callUp, athletes } = await world.filledCallUp({ spots: 1 });
  const postMessage = (clientId: string, text: string) =>
    organizer.post(`/call-ups/${callUp.id}/messages`, { clientId, text });
  const page = await open(athletes[0], { path: `/c/${callUp.id}` });
  await expect(getButton(page, 'Chat')).toBeVisible();

  await postMessage('first-message', 'Traz luvas');
  await getButton(page, 'Chat, 1 new message').click();
  await expect(getThread(page)).toContainText('Traz luvas');
  await postMessage('second-message', 'E a bola');
  await expect(getThread(page)).toContainText('E a bola');
  await expectAccessible(page);

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Chat')).toBeVisible();
});

test('a draft over the length limit cannot be sent, and is kept', async ({ world, open }) => {
  const { organizer, callUp } = await world.filledCallUp({ spots: 1 });
  const page = await open(organizer, { path: `/c/${callUp.id}` });
  await openEmptyChat(page);
  const draft = '⚽'.repeat(1002);

  await getMessageField(page).fill(draft);
  await expect(page.getByText('that is 2 too many')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();

  await getButton(page, 'Back').click();
  await getButton(page, 'Chat').click();
  await expect(getMessageField(page)).toHaveValue(draft);
});

test('a received message can be reported', async ({ world, open }) => {
  const { organizer, callUp, athletes } = await world.filledCallUp({ spots: 1 });
  await athletes[0].post(`/call-ups/${callUp.id}/messages`, {
    clientId: 'spam-message',
    text: 'Vendo chuteiras',
  });
  const page = await open(organizer, { path: `/c/${callUp.id}` });

  await getButton(page, /^Chat/).click();
  await getButton(page, /Vendo chuteiras/).click();
  await getButton(page, 'Report this message').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await getButton(page, 'Send report').click();

  await expect(page.getByText('Report sent')).toBeVisible();
});

test('messages queued offline persist across a restart, and are stored once and in order', async ({
  world,
  open,
}) => {
  const { organizer, callUp, athletes } = await world.filledCallUp({ spots: 1 });
  const path = `/c/${callUp.id}`;
  const page = await open(athletes[0], { path });
  await openEmptyChat(page);

  await page.context().setOffline(true);
  for (const text of ['Um', 'Dois', 'Três']) await sendMessage(page, text);
  await expect(page.getByText('Waiting to send')).toHaveCount(3);
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await dropResponses(page, '**/messages', { times: 1 });
  await page.goto(path);

  await expect.poll(() => fetchStoredTexts(organizer, callUp)).toEqual(['Um', 'Dois', 'Três']);
  await getButton(page, 'Chat').click();
  const bubbleTexts = getThread(page).getByText(/^(Um|Dois|Três|Sending)$/);
  await expect(bubbleTexts).toHaveText(['Três', 'Dois', 'Um']);
});

test('a queued message that the server refuses shows as failed', async ({ world, open }) => {
  const { organizer, callUp, athletes, applications } = await world.filledCallUp({ spots: 1 });
  const page = await open(athletes[0], { path: `/c/${callUp.id}` });
  await openEmptyChat(page);

  await page.context().setOffline(true);
  await sendMessage(page, 'Chego às oito');
  await organizer.post(`/applications/${applications[0].id}/reject`);
  await page.context().setOffline(false);

  await getButton(page, /Chego às oito.*Not sent/).click();
  await expect(getButton(page, /Send again/)).toContainText('organizer and the accepted athletes');
  await getButton(page, 'Delete message').click();
  await expect(page.getByText('Chego às oito')).toBeHidden();
  expect(await fetchStoredTexts(organizer, callUp)).toEqual([]);
});

test('signing out warns about unsent messages', async ({ world, open }) => {
  const { organizer, callUp } = await world.filledCallUp({ spots: 1 });
  const page = await open(organizer, { path: `/c/${callUp.id}` });
  await page.route('**/messages', (route) => route.abort());
  await openEmptyChat(page);
  await sendMessage(page, 'Chego às oito');

  await requestSignOutFromChat(page);

  await expect(page.getByText('1 message has not been sent, and will be lost.')).toBeVisible();
});

test('the next user of a phone sees and sends nothing that the previous user queued', async ({
  world,
  open,
}) => {
  const { organizer, callUp, athletes } = await world.filledCallUp();
  const [previousUser, nextUser] = athletes;
  const page = await open(previousUser, { path: `/c/${callUp.id}` });
  await page.route('**/messages', (route) => route.abort());
  await openEmptyChat(page);
  await sendMessage(page, 'Segredo');
  await getMessageField(page).fill('Rascunho');
  await requestSignOutFromChat(page);
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Send me a code')).toBeVisible();

  await page.unrouteAll();
  await signIn(page, world, nextUser.email);
  await getButton(page, /Campo da Boavista/)
    .first()
    .click();
  await openEmptyChat(page);

  await expect(getMessageField(page)).toHaveValue('');
  await sendMessage(page, 'Olá');
  await expect.poll(() => fetchStoredTexts(organizer, callUp)).toEqual(['Olá']);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Segredo|Rascunho/);
});

test('a draft persists across a restart', async ({ world, open }) => {
  const { organizer, callUp } = await world.filledCallUp({ spots: 1 });
  const path = `/c/${callUp.id}`;
  const page = await open(organizer, { path });
  await openEmptyChat(page);
  await getMessageField(page).fill('Levo a bola');

  await page.goto(path);
  await openEmptyChat(page);

  await expect(getMessageField(page)).toHaveValue('Levo a bola');
});
