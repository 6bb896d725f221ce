import { DataTypes } from 'sequelize';

export function defineMedicalModels(sequelize) {
  sequelize.define(
    'MedicalDocument',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      player_id: DataTypes.UUID,
      org_id: DataTypes.UUID,
      kind: DataTypes.TEXT,
      valid_until: DataTypes.DATEONLY,
    },
    { tableName: 'medical_documents' },
  );

  sequelize.define(
    'MedicalFile',
    {
      document_id: { type: DataTypes.UUID, primaryKey: true },
      file_key: DataTypes.UUID,
    },
    { tableName: 'medical_files' },
  );
}
