import * as messagesService from '../services/messages.service.js';

export function listMessages(context, { params, query }) {
  return messagesService.listMessages(context, params.id, query);
}

export async function sendMessage(context, { params, body }) {
  return { status: 201, data: await messagesService.sendMessage(context, params.id, body) };
}

export async function deleteMessage(context, { params }) {
  return { data: await messagesService.deleteMessage(context, params.id, params.message_id) };
}

export async function markMessagesRead(context, { params, body }) {
  await messagesService.markMessagesRead(context, params.id, body.sequence);
}
