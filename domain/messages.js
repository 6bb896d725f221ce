import { isPictureKind } from './attachments.js';

export const MAX_MESSAGE_LENGTH = 4000;

/** The page sizes that the app requests. */
export const THREAD_PAGE_SIZE = 12;
export const MESSAGE_PAGE_SIZE = 30;

export const MESSAGE_FILE_KINDS = ['image', 'video', 'pdf'];

export function findParticipant(thread, accountId) {
  return thread.participants.find(({ id }) => id === accountId);
}

/** Lists the kinds of file that the reader of `thread` may send: staff need the family not to have refused. */
export function listSendableFileKinds({ audience, player }) {
  const canSendPictures = audience === 'family' || player.media_consent !== 'refused';
  return MESSAGE_FILE_KINDS.filter((kind) => canSendPictures || !isPictureKind(kind));
}

/** Senders delete their own messages, and guardians any photo or video in their child's threads. */
export function canDeleteMessage(account, thread, message) {
  return (
    message.sender_id === account.id || (thread.audience === 'family' && isPictureKind(message.file?.kind))
  );
}
