import { expect } from '@playwright/test';
import { createCoachedClub } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import {
  createThreadFixture,
  deleteMessage,
  insertHistory,
  listMessages,
  listThreads,
  sendText,
} from '@tamis/dev/testing/messageFixtures.js';
import { createPdfSample } from '@tamis/dev/testing/sampleFiles.js';
import dayjs from 'dayjs';
import { pressButton } from '../support/actions.js';
import { chooseFiles, toChosenFile } from '../support/files.js';
import { test } from '../support/fixtures.js';
import { getBubble, openMessagesTab, writeMessage } from '../support/messages.js';
import { goOffline, goOnline } from '../support/network.js';
import { launchFromPush } from '../support/pushes.js';

async function openCoachThread(page) {
  await openMessagesTab(page);
  await pressButton(page, 'Julien Roche');
}

test('a family and a coach converse live, and what was queued offline arrives in order', async ({
  server,
  launchApp,
}) => {
  const club = await createCoachedClub(server);
  const [familyPage, coachPage] = await Promise.all([launchApp(club.family), launchApp(club.coach)]);

  await pressButton(familyPage, 'Message the coach');
  await pressButton(familyPage, 'Julien Roche');
  await writeMessage(familyPage, 'Is training on?');
  await coachPage.getByRole('tab', { name: 'Messages, 1 unread' }).click();
  await pressButton(coachPage, 'Is training on?');
  await expect(familyPage.getByText(/^Read · /)).toBeVisible();
  await writeMessage(coachPage, 'Yes, indoors.');
  await expect(getBubble(familyPage, 'Yes, indoors.')).toBeVisible();

  await goOffline(familyPage);
  await writeMessage(familyPage, 'Here is the form.');
  await pressButton(familyPage, 'Attach a file');
  const form = toChosenFile(await createPdfSample('Entry form'), 'Form.pdf');
  await chooseFiles(familyPage.getByRole('button', { name: 'Browse files' }), form);
  await pressButton(familyPage, 'Send file');
  await writeMessage(familyPage, 'Thank you!');
  await expect(familyPage.getByText('Waiting for the file above')).toBeVisible();
  await goOnline(familyPage);

  await expect(getBubble(coachPage, 'Thank you!')).toBeInViewport();
  const [thread] = await listThreads(club.coach);
  expect(await listMessages(club.coach, thread, { after_revision: 2 })).toMatchObject([
    { body: 'Here is the form.' },
    { file: { file_name: 'Form.pdf' } },
    { body: 'Thank you!' },
  ]);
});

test('a message whose response is lost is retried, and gives one message and one push', async ({
  server,
  launchApp,
}) => {
  const { coach, family, thread } = await createThreadFixture(server);
  await sendText(coach, thread, 'Welcome');
  const page = await launchApp(family);
  await openCoachThread(page);
  await page.route(
    '**/messages',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await Promise.all([page.waitForResponse('**/messages'), writeMessage(page, 'Thank you')]);

  await waitForJobs(server);
  await expect(getBubble(page, 'Thank you')).toHaveCount(1);
  expect(await listMessages(coach, thread)).toMatchObject([{ body: 'Thank you' }, { body: 'Welcome' }]);
  expect(
    server.pushSender.listPushesTo(coach).filter(({ data }) => data.subject_id === thread.id),
  ).toHaveLength(1);
});

test('a phone that is ten minutes fast catches up on the messages and deletions that it missed', async ({
  server,
  launchApp,
}) => {
  const { coach, family, thread } = await createThreadFixture(server);
  const messageToDelete = await sendText(coach, thread, 'Court 2');
  const page = await launchApp(family);
  await page.clock.setSystemTime(dayjs().add(10, 'minute').toDate());
  await waitForJobs(server);
  // The sockets are intercepted so that the test can close them.
  const sockets = [];
  await page.routeWebSocket('**/socket.io/**', (socket) => sockets.push(socket.connectToServer()));
  await launchFromPush(page, server.pushSender.listPushesTo(family).find(({ data }) => data.subject_id).data);
  await expect(getBubble(page, 'Court 2')).toBeVisible();

  await goOffline(page);
  await Promise.all(sockets.map((socket) => socket.close()));
  await deleteMessage(coach, messageToDelete);
  await sendText(coach, thread, 'Court 5');
  await goOnline(page);

  await expect(getBubble(page, 'Julien Roche')).toHaveText([/Court 5/]);
});

test('older messages load without moving those on screen', async ({ server, launchApp }) => {
  const { coach, family, thread } = await createThreadFixture(server);
  await insertHistory(server, thread, coach, 90);
  const page = await launchApp(family);
  const routePromise = new Promise((resolve) => page.route('**/messages?before_sequence=61*', resolve));
  await openCoachThread(page);
  await expect(getBubble(page, 'Message 90')).toBeInViewport();
  await expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => (list.scrollTop = 0));
    // FlashList scrolls back to the end during its first 100 ms.
    await page.waitForTimeout(200);
    await expect(getBubble(page, 'Message 61')).toBeInViewport({ timeout: 200 });
    await expect(page.getByRole('button', { name: 'Go to the latest message' })).toBeVisible({
      timeout: 200,
    });
  }).toPass();
  const initialBox = await getBubble(page, 'Message 61').boundingBox();

  await (await routePromise).continue();

  await expect(getBubble(page, 'Message 60')).toBeInViewport();
  expect(await getBubble(page, 'Message 61').boundingBox()).toEqual(initialBox);
});
