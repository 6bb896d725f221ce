import { DataTypes } from 'sequelize';

export function definePostModels(sequelize) {
  sequelize.define(
    'MediaPost',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      player_id: DataTypes.UUID,
      org_id: DataTypes.UUID,
      author_id: DataTypes.UUID,
      kind: DataTypes.TEXT,
      file_key: DataTypes.UUID,
      caption: DataTypes.TEXT,
      waveform: DataTypes.ARRAY(DataTypes.SMALLINT),
      group_id: DataTypes.UUID,
      created_at: DataTypes.DATE,
    },
    { tableName: 'media_posts' },
  );
  sequelize.define(
    'MediaComment',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      media_id: DataTypes.UUID,
      player_id: DataTypes.UUID,
      org_id: DataTypes.UUID,
      author_id: DataTypes.UUID,
      body: DataTypes.TEXT,
      created_at: DataTypes.DATE,
      edited_at: DataTypes.DATE,
    },
    { tableName: 'media_comments' },
  );
}
