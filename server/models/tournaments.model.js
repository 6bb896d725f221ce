import { DataTypes } from 'sequelize';

export function defineTournamentModels(sequelize) {
  sequelize.define(
    'Tournament',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      org_id: DataTypes.UUID,
      name: DataTypes.TEXT,
      start_date: DataTypes.DATEONLY,
      end_date: DataTypes.DATEONLY,
      category: DataTypes.TEXT,
      level: DataTypes.TEXT,
      location: DataTypes.TEXT,
      archived_at: DataTypes.DATE,
      is_cancelled: DataTypes.BOOLEAN,
    },
    { tableName: 'tournaments' },
  );
}
