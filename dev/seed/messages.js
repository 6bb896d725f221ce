import { randomUUID } from 'node:crypto';
import { findRow, runQuery } from '@tamis/server/database/query.js';
import { getThread } from '@tamis/server/repos/threads.repo.js';
import { storeFile } from '@tamis/server/services/files.service.js';
import { markMessagesRead, sendMessage } from '@tamis/server/services/messages.service.js';
import { openThread } from '@tamis/server/services/threads.service.js';
import dayjs from 'dayjs';
import { switchAccount } from './context.js';
import { CONVERSATIONS, DRAW_FILE_NAME } from './conversations.js';
import { getDemoInstant } from './dates.js';
import { readDemoMedia } from './demoMedia.js';
import { createHandout } from './handouts.js';

const READ_DELAY_MINUTES = 4;

const DRAW_PAGES = {
  'Premier tour': ['9 h 30, court 1 : Léa Martin', '9 h 30, court 2 : qualifiée', '11 h : demi-finales'],
};

function toSendingTime(time, now, todayDate) {
  if (typeof time === 'number') {
    return dayjs(now).subtract(time, 'minute').toDate();
  }
  const [dayOffset, clockTime] = time;
  return getDemoInstant(todayDate, dayOffset, clockTime);
}

async function buildMessageFields(context, content) {
  if (typeof content === 'string') {
    return { body: content };
  }
  const file =
    content.fileName === DRAW_FILE_NAME
      ? { file_name: DRAW_FILE_NAME, content: await createHandout('Championnat régional', DRAW_PAGES) }
      : await readDemoMedia(content.fileName);
  return { attachment_key: await storeFile(context, file) };
}

async function openDemoThread(context, player, staff) {
  const guardianContext = await switchAccount(context, player.guardians[0]);
  if (staff) {
    return openThread(guardianContext, { player_id: player.id, participant_ids: [staff.id] });
  }
  const { id } = await findRow(context, {
    text: 'SELECT id FROM threads WHERE player_id = $1 AND org_id = $2 AND group_id IS NOT NULL',
    values: [player.id, player.org_id],
  });
  return getThread(guardianContext, id);
}

async function seedConversation(context, demo, { playerKey, staffKey, unreadCounts = {}, messages }) {
  const { accounts, players, todayDate } = demo;
  const thread = await openDemoThread(context, players[playerKey], accounts[staffKey]);
  const sendingTimes = messages.map(([, time]) => toSendingTime(time, context.now, todayDate));

  for (const [senderKey, , content] of messages) {
    const senderContext = await switchAccount(context, accounts[senderKey]);
    const fields = await buildMessageFields(senderContext, content);
    await sendMessage(senderContext, thread.id, { id: randomUUID(), ...fields });
  }
  await runQuery(context, {
    text: 'UPDATE messages SET sent_at = ($2::timestamptz[])[sequence] WHERE thread_id = $1',
    values: [thread.id, sendingTimes],
  });

  const readers = Object.entries(accounts).filter(([, { id }]) => thread.participant_ids.includes(id));
  for (const [accountKey, account] of readers) {
    const sequence = messages.length - (unreadCounts[accountKey] ?? 0);
    const now = dayjs(sendingTimes[sequence - 1])
      .add(READ_DELAY_MINUTES, 'minute')
      .toDate();
    await markMessagesRead(await switchAccount({ ...context, now }, account), thread.id, sequence);
  }
}

export async function seedMessages(context, demo) {
  for (const conversation of CONVERSATIONS) {
    await seedConversation(context, demo, conversation);
  }
  await runQuery(context, {
    text: `
      WITH thread AS (
        UPDATE threads
        SET last_activity_at = (
          SELECT coalesce(max(sent_at), $1::timestamptz - interval '30 days') FROM messages WHERE thread_id = threads.id
        )
        RETURNING id, last_activity_at
      )
      UPDATE notifications SET created_at = last_activity_at FROM thread WHERE thread.id = subject_id
    `,
    values: [context.now],
  });
}
