import { describe, expect, it } from 'vitest';
import { getAttachmentPermissions, listPlayersWithoutConsent } from '../attachments.js';

describe('listPlayersWithoutConsent', () => {
  function listIds(...entries) {
    const players = entries.map(([family_key, media_consent], id) => ({ id, family_key, media_consent }));
    return listPlayersWithoutConsent(players).map((player) => player.id);
  }

  it('lists refusals and missing answers when several families would see the picture', () => {
    expect(listIds(['a', 'given'], ['b', 'refused'], ['c', 'unanswered'])).toEqual([1, 2]);
  });

  it('lists only refusals when one family would', () => {
    expect(listIds(['a', 'unanswered'], ['a', 'refused'])).toEqual([1]);
  });

  it('counts players without an active guardian as separate families', () => {
    expect(listIds([null, 'unanswered'], [null, 'unanswered'])).toEqual([0, 1]);
  });
});

describe('getAttachmentPermissions', () => {
  it.each([
    ['the author', { id: 'author', role: 'coach' }, 'pdf', false, { canEdit: true, canDelete: true }],
    ['another coach', { role: 'coach' }, 'image', false, { canEdit: false, canDelete: false }],
    ['a manager', { role: 'admin' }, 'pdf', false, { canEdit: false, canDelete: true }],
    ['an outside manager', { role: 'admin', org_id: 'b' }, 'pdf', true, { canEdit: false, canDelete: false }],
    ['a guardian, on a video', { role: 'family' }, 'video', true, { canEdit: false, canDelete: true }],
    ['a guardian, on a PDF', { role: 'family' }, 'pdf', true, { canEdit: false, canDelete: false }],
  ])('answers for %s', (_description, accountFields, kind, isGuardian, expectedPermissions) => {
    const account = { id: 'other', org_id: 'a', ...accountFields };
    const attachment = { created_by: 'author', org_id: 'a', file: { kind } };

    expect(getAttachmentPermissions(account, attachment, isGuardian)).toEqual(expectedPermissions);
  });
});
