import { RANKINGS } from '@tamis/domain';
import dayjs from 'dayjs';

const DAYS_SINCE_PUBLICATION = 3;

// [months between entries, rankings from the oldest], by player key. The last one is this month's.
const HISTORIES = {
  lea: [2, '30/5 30/4 30/4 30/3 30/2 30/1'],
  hugo: [9, 'violet rouge orange vert'],
  mael: [2, '40 30/5 30/4 30/3 30/4 30/3'],
  eloise: [3, '30/4 30/2 30/2 30/3 30/3 30/3'],
  yasmine: [4, 'NC 40 30/5'],
  adam: [8, 'orange vert'],
  chloe: [10, 'rouge orange'],
  ines: [7, 'orange vert'],
  noe: [0, 'orange'],
  lina: [3, '30/4 30/3 30/2'],
  tom: [4, '30/5 30/4 30/4'],
  oliver: [5, 'NC 40'],
  manon: [3, '30/3 30/2 30/1 30'],
  theo: [4, '40 30/5 30/3'],
  alice: [9, 'violet rouge orange'],
  ibrahim: [9, 'violet rouge'],
  arthur: [4, '30 15/5 15/4 15/3 15/3'],
  camille: [4, '30/1 30 15/5 15/4'],
  fatou: [3, '30/2 30/1 30 15/5 15/5 15/4 15/3 15/4 15/2 15/1 15/1 15 5/6'],
  lucas: [4, '15/5 15/4 15/3 15/2'],
  margaux: [5, '30/2 30/1 30'],
  nathan: [3, '30/1 30 15/5'],
  clement: [3, '30/4 30/3 30/1 30'],
};

// Only the federation's rankings come with points.
function derivePoints(ranking, entryIndex) {
  const stepCount = RANKINGS.indexOf(ranking) - RANKINGS.indexOf('NC');
  return stepCount > 0 ? stepCount * 30 + entryIndex * 5 : null;
}

export async function seedRankings({ models, transaction }, { players, todayDate }) {
  const lastDate = dayjs(todayDate).subtract(DAYS_SINCE_PUBLICATION, 'day');
  const entries = Object.entries(HISTORIES).flatMap(([playerKey, [intervalMonths, history]]) => {
    const { id, org_id, club_coach_id } = players[playerKey];
    const rankings = history.split(' ');
    return rankings.map((ranking, index) => ({
      player_id: id,
      org_id,
      author_id: club_coach_id,
      date: lastDate.subtract((rankings.length - 1 - index) * intervalMonths, 'month').format('YYYY-MM-DD'),
      ranking,
      points: derivePoints(ranking, index),
    }));
  });
  await models.RankingEntry.bulkCreate(entries, { transaction });
}
