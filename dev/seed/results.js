import { addDays } from '@tamis/domain';

// [days ago, event, round, opponent's ranking, score, won, author's account key], by player key. The author
// is the club coach by default.
const MATCHES = {
  lea: [
    [3, 'Open des Tilleuls', 'semi_final', '30', '6-4 7-6(5)', true, 'family'],
    [4, 'Open des Tilleuls', 'quarter_final', '30/2', '6-2 6-1', true, 'family'],
    [31, 'Coupe du comité', 'final', '15/5', '4-6 3-6', false, 'committeeHead'],
    [32, 'Coupe du comité', 'semi_final', '30/1', '3-6 6-3 [10-7]', true, 'committeeHead'],
    [59, 'Interclubs U12', 'team_match', '30/3', '6-1 6-3', true],
    [66, 'Interclubs U12', 'team_match', '30/2', '6-4 2-1 RET', true],
    [94, 'TMC des Jeunes Pousses', 'placement_match', '30/3', '4-2 5-4(3)', true, 'family'],
    [95, 'TMC des Jeunes Pousses', 'semi_final', '30/1', '2-4 4-1 [8-10]', false, 'family'],
    [95, 'TMC des Jeunes Pousses', 'quarter_final', '30/5', '4-0 4-1', true, 'family'],
    [171, 'Tournoi de la Plage', 'round_3', '30/2', '5-7 4-6', false],
    [172, 'Tournoi de la Plage', 'round_2', '30/3', '7-5 6-4', true],
    [173, 'Tournoi de la Plage', 'round_1', '30/5', 'WO', true],
    [228, 'Trophée du Parc', 'final', '30/4', '6-3 6-4', true],
    [229, 'Trophée du Parc', 'semi_final', '40', '6-0 6-2', true],
    [375, 'Challenge des Écoles', 'consolation', 'NC', '4-1 4-2', true],
    [376, 'Challenge des Écoles', 'round_1', '30/5', '1-4 3-5', false],
  ],
  hugo: [
    [10, 'Plateau orange', 'final', 'orange', '3-1 3-2', true, 'family'],
    [10, 'Plateau orange', 'pool', 'orange', '3-0 3-1', true, 'family'],
    [52, 'Journée jeu et matchs', 'pool', 'vert', '1-3 2-3', false],
  ],
  mael: [
    [4, 'Open des Tilleuls', 'quarter_final', '30/1', '6-7(4) 2-6', false],
    [5, 'Open des Tilleuls', 'last_16', '30/4', '6-3 6-4', true],
    [66, 'Interclubs U12', 'team_match', '30/4', '3-6 0-2 RET', false],
  ],
  eloise: [
    [5, 'Open des Tilleuls', 'last_16', '30/2', '6-4 4-6 [6-10]', false],
    [
      40,
      'Championnat départemental individuel 11-12 ans',
      'qualifying',
      '30/3',
      '7-6(10) 6-7(3) [12-10]',
      true,
    ],
  ],
  fatou: [
    [12, 'Championnat régional', 'final', '4/6', '7-5 3-6 6-4', true, 'leagueHead'],
    [13, 'Championnat régional', 'semi_final', '15', '6-2 6-4', true, 'leagueHead'],
    [47, 'Circuit national juniors', 'last_16', '2/6', '3-6 6-7(6)', false],
    [48, 'Circuit national juniors', 'last_32', '15/1', '6-1 6-3', true],
  ],
  clement: [[31, 'Coupe du comité', 'semi_final', '30', '4-6 4-6', false]],
};

export async function seedResults({ models, transaction }, { accounts, players, tournaments, todayDate }) {
  const tournamentIdsByName = new Map(Object.values(tournaments).map(({ id, name }) => [name, id]));
  const results = Object.entries(MATCHES).flatMap(([playerKey, matches]) => {
    const player = players[playerKey];
    return matches.map(([ageDays, event_name, round, opponent_ranking, score, won, authorKey]) => {
      const author = accounts[authorKey] ?? { id: player.club_coach_id, org_id: player.org_id };
      const fields = { date: addDays(todayDate, -ageDays), event_name, round, opponent_ranking, score, won };
      const tournament_id = tournamentIdsByName.get(event_name) ?? null;
      return { ...fields, tournament_id, player_id: player.id, org_id: author.org_id, author_id: author.id };
    });
  });
  await models.MatchResult.bulkCreate(results, { transaction });
}
