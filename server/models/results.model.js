import { DataTypes } from 'sequelize';

export function defineResultModels(sequelize) {
  sequelize.define(
    'MatchResult',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      player_id: DataTypes.UUID,
      org_id: DataTypes.UUID,
      author_id: DataTypes.UUID,
      tournament_id: DataTypes.UUID,
      event_name: DataTypes.TEXT,
      date: DataTypes.DATEONLY,
      round: DataTypes.TEXT,
      opponent_ranking: DataTypes.TEXT,
      score: DataTypes.TEXT,
      won: DataTypes.BOOLEAN,
      created_at: DataTypes.DATE,
    },
    { tableName: 'match_results' },
  );
}
