const en = {
  colorLevels: { blanc: 'White', violet: 'Purple', rouge: 'Red', orange: 'Orange', vert: 'Green' },
  endings: { retirement: 'ret.', default: 'def.', walkover: 'Walkover' },
  rounds: {
    pool: 'Pool match',
    qualifying: 'Qualifying',
    round_1: 'Round 1',
    round_2: 'Round 2',
    round_3: 'Round 3',
    round_4: 'Round 4',
    last_32: 'Last 32',
    last_16: 'Last 16',
    quarter_final: 'Quarter-final',
    semi_final: 'Semi-final',
    final: 'Final',
    consolation: 'Consolation',
    placement_match: 'Placement match',
    team_match: 'Team match',
  },
};

const fr = {
  colorLevels: { blanc: 'Blanc', violet: 'Violet', rouge: 'Rouge', orange: 'Orange', vert: 'Vert' },
  endings: { retirement: 'ab.', default: 'disq.', walkover: 'Forfait' },
  rounds: {
    pool: 'Poule',
    qualifying: 'Qualifications',
    round_1: '1er tour',
    round_2: '2e tour',
    round_3: '3e tour',
    round_4: '4e tour',
    last_32: '16e de finale',
    last_16: '8e de finale',
    quarter_final: 'Quart de finale',
    semi_final: 'Demi-finale',
    final: 'Finale',
    consolation: 'Consolante',
    placement_match: 'Match de classement',
    team_match: 'Match par équipes',
  },
};

export const TENNIS_TERMS = { en, fr };
