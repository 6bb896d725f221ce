import { FILE_KINDS_BY_POST_KIND } from '@tamis/domain';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { buildAccount } from './accounts';
import { buildFile } from './files';
import { ORGANISATION } from './organisations';
import { buildPlayer } from './players';

/** Returns a post of `kind`, by default a photo that the player's coach posted an hour ago. */
export function buildPost({ kind = 'photo', player = buildPlayer(), group = null, ...overrides } = {}) {
  const file = overrides.file ?? buildFile({ kind: FILE_KINDS_BY_POST_KIND[kind] });
  return {
    id: randomUUID(),
    org_id: ORGANISATION.id,
    organisation_name: ORGANISATION.name,
    player_id: player.id,
    player,
    author_id: randomUUID(),
    author_name: 'Julien Roche',
    author_role: 'coach',
    author_role_label: null,
    kind,
    caption: null,
    waveform: kind === 'voice' ? [20, 100, 60, 10] : null,
    group_id: group?.id ?? null,
    group: group && { id: group.id, name: group.name, is_archived: Boolean(group.archived_at) },
    comment_count: 0,
    annotation_count: 0,
    created_at: dayjs().subtract(1, 'hour').toISOString(),
    file_key: file.key,
    file,
    ...overrides,
  };
}

export function buildComment({ post = buildPost(), author = buildAccount(), ...overrides } = {}) {
  return {
    id: randomUUID(),
    media_id: post.id,
    player_id: post.player_id,
    org_id: ORGANISATION.id,
    organisation_name: ORGANISATION.name,
    author_id: author.id,
    author_name: author.display_name,
    body: 'Well played!',
    created_at: post.created_at,
    edited_at: null,
    ...overrides,
  };
}
