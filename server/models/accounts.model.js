import { DataTypes } from 'sequelize';

export function defineAccountModels(sequelize) {
  sequelize.define(
    'Account',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      org_id: DataTypes.UUID,
      display_name: DataTypes.TEXT,
      role: DataTypes.TEXT,
      status: DataTypes.TEXT,
      locale: DataTypes.TEXT,
      invited_at: DataTypes.DATE,
      activated_at: DataTypes.DATE,
    },
    { tableName: 'accounts' },
  );

  sequelize.define(
    'AccountEmail',
    {
      account_id: { type: DataTypes.UUID, primaryKey: true },
      org_id: DataTypes.UUID,
      email: DataTypes.TEXT,
      is_email_confirmed: DataTypes.BOOLEAN,
    },
    { tableName: 'account_emails' },
  );

  sequelize.define(
    'AccountPassword',
    {
      account_id: { type: DataTypes.UUID, primaryKey: true },
      password_hash: DataTypes.TEXT,
    },
    { tableName: 'account_passwords' },
  );
}
