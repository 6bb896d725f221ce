import { DataTypes } from 'sequelize';

export function definePlayerModels(sequelize) {
  sequelize.define(
    'Player',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      org_id: DataTypes.UUID,
      first_name: DataTypes.TEXT,
      last_name: DataTypes.TEXT,
      photo_key: DataTypes.UUID,
      emergency_name: DataTypes.TEXT,
      emergency_phone: DataTypes.TEXT,
    },
    { tableName: 'players' },
  );

  sequelize.define(
    'PlayerProfile',
    {
      player_id: { type: DataTypes.UUID, primaryKey: true },
      org_id: DataTypes.UUID,
      birth_date: DataTypes.DATEONLY,
      club_coach_id: DataTypes.UUID,
      typical_week: DataTypes.JSONB,
    },
    { tableName: 'player_profiles' },
  );

  sequelize.define(
    'PlayerOrganisation',
    {
      player_id: { type: DataTypes.UUID, primaryKey: true },
      org_id: { type: DataTypes.UUID, primaryKey: true },
      home_org_id: DataTypes.UUID,
      revoked_at: DataTypes.DATE,
    },
    { tableName: 'player_organisations' },
  );

  sequelize.define(
    'FamilyLink',
    {
      account_id: { type: DataTypes.UUID, primaryKey: true },
      player_id: { type: DataTypes.UUID, primaryKey: true },
      org_id: DataTypes.UUID,
    },
    { tableName: 'family_links' },
  );
}
