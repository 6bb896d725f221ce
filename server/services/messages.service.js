import { canDeleteMessage, findParticipant, listSendableFileKinds, MESSAGE_FILE_KINDS } from '@tamis/domain';
import * as filesRepo from '../repos/files.repo.js';
import * as messagesRepo from '../repos/messages.repo.js';
import * as threadsRepo from '../repos/threads.repo.js';
import { HttpError } from '../utils/errors.js';
import { claimFile } from './files.service.js';
import {
  broadcastMessageDeletion,
  broadcastNewMessage,
  broadcastReadPosition,
} from './messageChanges.service.js';
import { countSentMessage } from './rateLimits.service.js';
import { createConsentError } from './sharingRules.service.js';

export async function listMessages(context, threadId, query) {
  const page =
    query.after_revision === undefined
      ? await messagesRepo.listMessages(context, threadId, query)
      : await messagesRepo.listChangedMessages(context, threadId, query);
  if (page.data.length === 0) {
    await threadsRepo.assertThreadVisible(context, threadId);
  }
  return page;
}

async function claimAttachment(context, thread, key) {
  const file = await claimFile(context, key, MESSAGE_FILE_KINDS);
  if (!listSendableFileKinds(thread).includes(file.kind)) {
    throw createConsentError(thread.player_id);
  }
  return file;
}

export async function sendMessage(context, threadId, { id, body, attachment_key }) {
  const thread = await threadsRepo.lockThread(context, threadId);
  // First, so that a retry returns the saved record even if the thread has closed since.
  if (await messagesRepo.hasSentMessage(context, threadId, id)) {
    return messagesRepo.getMessage(context, threadId, id);
  }
  if (thread.is_closed) {
    throw new HttpError(409, 'THREAD_CLOSED', `No staff member takes part in thread ${threadId}`);
  }
  await countSentMessage(context);
  const file = attachment_key && (await claimAttachment(context, thread, attachment_key));
  const fields = { id, thread_id: threadId, body, attachment_key, attachment_kind: file?.kind };
  const row = await messagesRepo.insertMessage(context, fields);
  if (!row) {
    throw new HttpError(409, 'MESSAGE_ID_TAKEN', `Another sender or thread has a message with the id ${id}`);
  }
  const sender_name = findParticipant(thread, context.account.id).display_name;
  const message = { ...row, sender_name, file: filesRepo.signFile(context, file), read_by: [] };
  await broadcastNewMessage(context, thread, message);
  return message;
}

export async function deleteMessage(context, threadId, messageId) {
  const { account } = context;
  const thread = await threadsRepo.lockThread(context, threadId);
  const message = await messagesRepo.getMessage(context, threadId, messageId);
  if (message.deleted_at) {
    return message;
  }
  if (!canDeleteMessage(account, thread, message)) {
    throw new HttpError(403, 'FORBIDDEN', `Account ${account.id} may not delete message ${messageId}`);
  }
  await messagesRepo.deleteMessageContent(context, messageId);
  await broadcastMessageDeletion(context, thread, message);
  return messagesRepo.getMessage(context, threadId, messageId);
}

/** The position never moves back, nor past the thread's last message. */
export async function markMessagesRead(context, threadId, sequence) {
  const thread = await threadsRepo.lockThread(context, threadId);
  const reader = findParticipant(thread, context.account.id);
  const readSequence = Math.min(sequence, thread.last_sequence);
  if (readSequence > reader.read_sequence) {
    await messagesRepo.saveReadPosition(context, threadId, readSequence);
    await broadcastReadPosition(context, thread);
  }
}
