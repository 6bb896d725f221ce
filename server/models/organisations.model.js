import { DataTypes } from 'sequelize';

export function defineOrganisationModels(sequelize) {
  sequelize.define(
    'Organisation',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      name: DataTypes.TEXT,
      type: DataTypes.TEXT,
      parent_id: DataTypes.UUID,
      time_zone: DataTypes.TEXT,
    },
    { tableName: 'organisations' },
  );
}
