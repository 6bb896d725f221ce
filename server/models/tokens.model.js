import { DataTypes } from 'sequelize';

export function defineTokenModels(sequelize) {
  sequelize.define(
    'AccessToken',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      token_hash: DataTypes.TEXT,
      account_id: DataTypes.UUID,
      org_id: DataTypes.UUID,
      expires_at: DataTypes.DATE,
      is_revoked: DataTypes.BOOLEAN,
    },
    { tableName: 'access_tokens' },
  );

  sequelize.define(
    'LinkToken',
    {
      account_id: { type: DataTypes.UUID, primaryKey: true },
      org_id: DataTypes.UUID,
      purpose: DataTypes.TEXT,
      token_hash: DataTypes.TEXT,
      expires_at: DataTypes.DATE,
    },
    { tableName: 'link_tokens' },
  );

  sequelize.define(
    'DeviceToken',
    {
      token: { type: DataTypes.TEXT, primaryKey: true },
      platform: DataTypes.TEXT,
      account_id: DataTypes.UUID,
      org_id: DataTypes.UUID,
      access_token_id: DataTypes.UUID,
      registered_at: DataTypes.DATE,
    },
    { tableName: 'device_tokens' },
  );
}
