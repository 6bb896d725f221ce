import { DataTypes } from 'sequelize';

export function defineRankingModels(sequelize) {
  sequelize.define(
    'RankingEntry',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      player_id: DataTypes.UUID,
      org_id: DataTypes.UUID,
      author_id: DataTypes.UUID,
      date: DataTypes.DATEONLY,
      ranking: DataTypes.TEXT,
      points: DataTypes.INTEGER,
      created_at: DataTypes.DATE,
    },
    { tableName: 'ranking_entries' },
  );
}
