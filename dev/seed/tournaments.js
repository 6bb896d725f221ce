import { addDays, getDateInSameWeek } from '@tamis/domain';

const SATURDAY_INDEX = 6;

// [organisation key, name, category, level, location, first day, last day]. The days of a past tournament
// count from today, as those of its results do.
const PAST_TOURNAMENTS = {
  clubOpen: ['club', 'Open des Tilleuls', 'U12', 'club', 'TC des Tilleuls', -5, -3],
  orangeDay: ['club', 'Plateau orange', 'U10', 'club', 'TC des Tilleuls', -10, -10],
  regionalU16: ['league', 'Championnat régional', 'U16', 'regional', 'Centre de ligue, Bron', -13, -12],
  committeeCup: ['committee', 'Coupe du comité', 'U12', 'departmental', 'Villefranche', -32, -31],
  doubles: ['committee', 'Challenge de double', 'U12', 'departmental', 'Tarare', -52, -52],
  vineyardTrophy: ['committee', 'Trophée des Vignes', 'U12', 'departmental', 'Belleville', -80, -79],
  multiChance: ['committee', 'TMC des Jeunes Pousses', 'U12', 'departmental', 'Anse', -95, -94],
};

// The same, with days that count from this week's Saturday, so that they fall on weekends.
const UPCOMING_TOURNAMENTS = {
  circuit: ['committee', 'Circuit départemental', 'U12', 'departmental', 'AS Beaurivage, Anse', 7, 8],
  greenDay: ['club', 'Plateau vert', 'U10', 'club', 'TC des Tilleuls', 8, 8],
  teamsU10: ['committee', 'Coupe des écoles de tennis', 'U10', 'departmental', 'Villefranche', 14, 14],
  regionalU12: ['league', 'Championnat régional U12', 'U12', 'regional', 'Centre de ligue, Bron', 21, 22],
  nationalU16: ['league', 'Circuit national des espoirs', 'U16', 'national', 'Annecy', 28, 33],
  clubMultiChance: ['club', 'TMC des Tilleuls', 'U12', 'club', 'TC des Tilleuls', 35, 36],
  teamsU12: ['committee', 'Finale des interclubs', 'U12', 'departmental', 'Tarare', 36, 36],
  mastersU14: ['league', 'Masters des Trois Vallées', 'U14', 'regional', 'Centre de ligue, Bron', 49, 50],
  miniDay: ['club', 'Fête du mini-tennis', 'U8', 'club', 'TC des Tilleuls', 63, 63],
  internationalU18: [
    'league',
    'Internationaux juniors des Alpes',
    'U18',
    'international',
    'Aix-les-Bains',
    84,
    91,
  ],
};

export async function seedTournaments({ models, transaction }, { organisations, todayDate }) {
  const tournaments = {};
  for (const [definitions, baseDate] of [
    [PAST_TOURNAMENTS, todayDate],
    [UPCOMING_TOURNAMENTS, getDateInSameWeek(todayDate, SATURDAY_INDEX)],
  ]) {
    for (const [key, definition] of Object.entries(definitions)) {
      const [organisationKey, name, category, level, location, startOffset, endOffset] = definition;
      const dates = { start_date: addDays(baseDate, startOffset), end_date: addDays(baseDate, endOffset) };
      const fields = { ...dates, org_id: organisations[organisationKey].id, name, category, level, location };
      tournaments[key] = await models.Tournament.create(fields, { transaction });
    }
  }
  return tournaments;
}
