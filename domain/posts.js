import { isPictureKind } from './attachments.js';

export const POST_KINDS = ['photo', 'video', 'voice'];

export const FILE_KINDS_BY_POST_KIND = { photo: 'image', video: 'video', voice: 'audio' };

export const POST_WRITE_RULE = { writers: ['coach', 'specialist'] };
export const COMMENT_WRITE_RULE = { writers: ['coach', 'specialist', 'guardian'] };

export const MAX_CAPTION_LENGTH = 1000;
export const MAX_COMMENT_LENGTH = 1000;

// A waveform is a voice note's levels at equal intervals: integers from 0 to MAX_WAVEFORM_LEVEL.
export const MAX_WAVEFORM_LENGTH = 64;
export const MAX_WAVEFORM_LEVEL = 100;

export function getPostKind(fileKind) {
  return POST_KINDS.find((postKind) => FILE_KINDS_BY_POST_KIND[postKind] === fileKind);
}

/** Whether `post` falls under the family's consent, and can be deleted by a guardian. */
export function isPicturePost(post) {
  return isPictureKind(FILE_KINDS_BY_POST_KIND[post.kind]);
}
