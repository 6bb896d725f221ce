import { DataTypes } from 'sequelize';

export function defineTrainingModels(sequelize) {
  sequelize.define(
    'TrainingLog',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      player_id: DataTypes.UUID,
      org_id: DataTypes.UUID,
      author_id: DataTypes.UUID,
      date: DataTypes.DATEONLY,
      minutes: DataTypes.INTEGER,
      effort: DataTypes.INTEGER,
      note: DataTypes.TEXT,
      created_at: DataTypes.DATE,
    },
    { tableName: 'training_logs' },
  );
}
