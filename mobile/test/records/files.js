import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { ORGANISATION } from './organisations';
import { buildSession } from './sessions';

export const FILE_FIELDS_BY_KIND = {
  image: { mime: 'image/jpeg', file_name: 'Backhand.jpg', duration_ms: null },
  video: { mime: 'video/mp4', file_name: 'Serve.mp4', duration_ms: 12_000 },
  audio: { mime: 'audio/mp4', file_name: 'Note.m4a', duration_ms: 48_000 },
  pdf: { mime: 'application/pdf', file_name: 'Match routine.pdf', duration_ms: null },
};

/** Returns the API's description of a file, a PDF unless `overrides` has another `kind`. */
export function buildFile({ key = randomUUID(), kind = 'pdf', signature = 'first', ...overrides } = {}) {
  const url = `https://tamis.test/files/${key}/content?signature=${signature}`;
  const hasPicture = kind === 'image' || kind === 'video';
  return {
    key,
    kind,
    ...FILE_FIELDS_BY_KIND[kind],
    size_bytes: 245_760,
    width: hasPicture ? 1920 : null,
    height: hasPicture ? 1080 : null,
    url,
    thumbnail_url: hasPicture ? `${url}&variant=thumbnail` : null,
    expires_at: dayjs().add(1, 'hour').toISOString(),
    ...overrides,
  };
}

export function buildAttachment({ session = buildSession(), file = buildFile(), ...overrides } = {}) {
  return {
    id: randomUUID(),
    org_id: ORGANISATION.id,
    organisation_name: ORGANISATION.name,
    session_id: session.id,
    audience: 'families',
    group_id: null,
    group_name: null,
    player_id: null,
    created_by: randomUUID(),
    author_name: 'Julien Roche',
    created_at: dayjs('2027-01-13T12:00').toISOString(),
    file_key: file.key,
    mime: file.mime,
    size_bytes: file.size_bytes,
    file,
    ...overrides,
  };
}
