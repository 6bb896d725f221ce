import { countDaysBetween, isCallUpOpen } from '@tamis/domain';
import { runInTransaction } from '../database/context.js';
import * as callUpsRepo from '../repos/callUps.repo.js';
import * as tournamentsRepo from '../repos/tournaments.repo.js';
import { createCallUpDraft } from '../services/callUpChanges.service.js';
import { publishEvent } from '../services/events.service.js';
import { notifyGuardiansFromJob } from '../services/notifications.service.js';

export function sendCallUpReminders(ownerContext) {
  return runInTransaction(ownerContext, async (context) => {
    const callUps = await callUpsRepo.claimDueReminders(context);
    await notifyGuardiansFromJob(
      context,
      callUps
        .filter((callUp) => callUp.status === 'pending' && isCallUpOpen(callUp, context.now))
        .map((callUp) => createCallUpDraft('call_up_reminder', callUp)),
    );
  });
}

/** `type` is `tournament_changed` or `tournament_cancelled`. The text has the tournament's current values. */
export function broadcastTournamentChange(ownerContext, { tournament_id, type }) {
  return runInTransaction(ownerContext, async (context) => {
    const players = await tournamentsRepo.listConcernedPlayers(context, tournament_id);
    if (players.length === 0) {
      return;
    }
    const { name, start_date, end_date, location, is_cancelled } = await tournamentsRepo.getTournament(
      context,
      tournament_id,
    );
    if (is_cancelled && type === 'tournament_changed') {
      return;
    }

    const data = {
      tournament_name: name,
      start_date,
      end_date,
      location,
      record_count: countDaysBetween(start_date, end_date) + 1,
    };
    await notifyGuardiansFromJob(
      context,
      players.map(({ id, org_id, first_name }) => ({
        type,
        org_id,
        player_id: id,
        subject_id: tournament_id,
        data: { ...data, player_name: first_name },
      })),
    );
    const guardianIds = players.flatMap((player) => player.guardian_ids);
    publishEvent(context, guardianIds, 'tournament.changed', { tournament_id });
  });
}
