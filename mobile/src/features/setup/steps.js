function getFamilyStep({ player_count, unlinked_player_count, not_invited_count, invited_family_count }) {
  if (not_invited_count > 0) {
    return { name: 'invitations', isDone: false, count: not_invited_count };
  }
  if (player_count === 0 || unlinked_player_count > 0) {
    return { name: 'families', isDone: false, count: unlinked_player_count };
  }
  return { name: 'activations', isDone: invited_family_count === 0, count: invited_family_count };
}

/** Lists the set-up steps as `{ name, isDone, count? }`, from the response of `GET /organisation/setup`. */
export function listSetupSteps(progress, organisationType) {
  const { coach_count, player_count, has_sessions, has_shared_players } = progress;
  const isClub = organisationType === 'club';
  const steps = [
    // In a small club, an admin may lead every session.
    { name: 'coaches', isDone: coach_count > 0 || has_sessions },
    { name: isClub ? 'players' : 'sharedPlayers', isDone: player_count > 0 || has_shared_players },
    { name: 'sessions', isDone: has_sessions },
  ];
  // The family of a shared player has its account in the player's club.
  return isClub || player_count > 0 ? [...steps, getFamilyStep(progress)] : steps;
}

/** Tells whether a remaining step opens the invitations. */
export function hasInvitationStep(progress, organisationType) {
  return listSetupSteps(progress, organisationType).some(
    ({ name, isDone }) => !isDone && ['invitations', 'activations'].includes(name),
  );
}
