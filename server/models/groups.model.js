import { DataTypes } from 'sequelize';

export function defineGroupModels(sequelize) {
  sequelize.define(
    'SharingGroup',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      player_id: DataTypes.UUID,
      org_id: DataTypes.UUID,
      name: DataTypes.TEXT,
      archived_at: DataTypes.DATE,
    },
    { tableName: 'sharing_groups' },
  );

  sequelize.define(
    'GroupMember',
    {
      group_id: { type: DataTypes.UUID, primaryKey: true },
      account_id: { type: DataTypes.UUID, primaryKey: true },
      org_id: DataTypes.UUID,
      role_label: DataTypes.TEXT,
    },
    { tableName: 'group_members' },
  );
}
