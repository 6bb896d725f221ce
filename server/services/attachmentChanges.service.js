import dayjs from 'dayjs';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as attachmentsRepo from '../repos/attachments.repo.js';
import * as familyLinksRepo from '../repos/familyLinks.repo.js';
import * as groupsRepo from '../repos/groups.repo.js';
import * as sessionsRepo from '../repos/sessions.repo.js';
import { publishEvent } from './events.service.js';
import { notifyGuardians, notifyStaff } from './notifications.service.js';

// Photos that are picked together arrive one by one, and share one notification.
const NOTIFICATION_INTERVAL_MINUTES = 10;

/** Returns the `staffIds` who see `attachment`, and the `playerIds` whose families do. */
async function getAttachmentAudience(context, { audience, group_id, org_id, session_id }) {
  if (audience === 'group') {
    const group = await groupsRepo.getGroup(context, group_id);
    return { staffIds: group.members.map((member) => member.account_id), playerIds: [group.player_id] };
  }
  const coaches = await accountsRepo.listActiveCoaches(context, [org_id]);
  const players = audience === 'families' ? (await sessionsRepo.getSession(context, session_id)).players : [];
  return { staffIds: coaches.map(({ id }) => id), playerIds: players.map(({ id }) => id) };
}

/** Notifies the audience's families and, of the staff, the group's members or else the session's coach. */
export async function notifyAudience(context, attachment, session) {
  const intervalStart = dayjs(context.now).subtract(NOTIFICATION_INTERVAL_MINUTES, 'minute').toDate();
  if (await attachmentsRepo.hasSimilarAttachment(context, attachment, intervalStart)) {
    return;
  }
  const { id, group_id, player_id, author_name } = attachment;
  const { staffIds, playerIds } = await getAttachmentAudience(context, attachment);
  const draft = { type: 'attachment_added', session_id: session.id, subject_id: id, group_id, player_id };
  const data = { author_name, starts_at: session.starts_at };

  await notifyGuardians(
    context,
    session.players
      .filter((player) => playerIds.includes(player.id))
      .map((player) => ({
        ...draft,
        player_id: player.id,
        data: { ...data, player_name: player.first_name },
      })),
  );
  await notifyStaff(
    context,
    (group_id ? staffIds : [session.coach_id]).map((account_id) => ({ ...draft, account_id, data })),
  );
}

export async function publishAttachmentChange(context, attachment) {
  const { staffIds, playerIds } = await getAttachmentAudience(context, attachment);
  const guardianIds = await familyLinksRepo.listGuardianIds(context, playerIds);
  const accountIds = [...staffIds, ...guardianIds];
  publishEvent(context, accountIds, 'attachment.changed', { session_id: attachment.session_id });
}
