import { groupBy } from '../utils/collections.js';
import { publishToCoachesAndGuardians } from './events.service.js';
import { notifyGuardians, notifyStaff } from './notifications.service.js';

/** Returns the draft of a notification about `callUp`. The note stays out of it, and so off lock screens. */
export function createCallUpDraft(type, { org_id, player, tournament, deadline }) {
  return {
    type,
    org_id,
    player_id: player.id,
    subject_id: tournament.id,
    data: { player_name: player.first_name, tournament_name: tournament.name, deadline },
  };
}

export async function publishCallUpChange(context, callUps) {
  for (const [tournament_id, tournamentCallUps] of groupBy(callUps, (callUp) => callUp.tournament_id)) {
    const recipients = {
      orgIds: tournamentCallUps.map((callUp) => callUp.org_id),
      playerIds: tournamentCallUps.map((callUp) => callUp.player_id),
    };
    await publishToCoachesAndGuardians(context, recipients, 'callup.changed', { tournament_id });
  }
}

export function notifyAboutCallUps(context, type, callUps) {
  return notifyGuardians(
    context,
    callUps.map((callUp) => createCallUpDraft(type, callUp)),
  );
}

/** These notifications have no subject, so they outlive both the call-up and its tournament. */
export function notifyAboutWithdrawals(context, callUps) {
  return notifyGuardians(
    context,
    callUps.map((callUp) => ({
      ...createCallUpDraft('call_up_withdrawn', callUp),
      subject_id: null,
    })),
  );
}

/** Tells the issuer and the other guardians. */
export async function notifyAboutAnswer(context, callUp) {
  const { data, ...fields } = createCallUpDraft('call_up_answered', callUp);
  const draft = {
    ...fields,
    data: { ...data, status: callUp.status, guardian_name: callUp.guardian_name },
  };
  await notifyGuardians(context, [draft]);
  if (callUp.author_id) {
    await notifyStaff(context, [{ ...draft, account_id: callUp.author_id }]);
  }
}
