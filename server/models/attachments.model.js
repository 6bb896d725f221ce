import { DataTypes } from 'sequelize';

export function defineAttachmentModels(sequelize) {
  sequelize.define(
    'Attachment',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      org_id: DataTypes.UUID,
      session_id: DataTypes.UUID,
      file_key: DataTypes.UUID,
      kind: DataTypes.TEXT,
      audience: DataTypes.TEXT,
      group_id: DataTypes.UUID,
      player_id: DataTypes.UUID,
      created_by: DataTypes.UUID,
      created_at: DataTypes.DATE,
    },
    { tableName: 'attachments' },
  );
}
