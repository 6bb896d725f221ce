import { DataTypes } from 'sequelize';

export function defineSessionModels(sequelize) {
  sequelize.define(
    'Session',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      org_id: DataTypes.UUID,
      series_id: DataTypes.UUID,
      series_date: DataTypes.DATEONLY,
      title: DataTypes.TEXT,
      starts_at: DataTypes.DATE,
      ends_at: DataTypes.DATE,
      court: DataTypes.TEXT,
      coach_id: DataTypes.UUID,
      cancelled_at: DataTypes.DATE,
    },
    { tableName: 'sessions' },
  );

  sequelize.define(
    'SessionSeries',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      org_id: DataTypes.UUID,
      title: DataTypes.TEXT,
      weekday_index: DataTypes.INTEGER,
      start_time: DataTypes.TIME,
      end_time: DataTypes.TIME,
      start_date: DataTypes.DATEONLY,
      end_date: DataTypes.DATEONLY,
      skipped_ranges: DataTypes.JSONB,
      court: DataTypes.TEXT,
      coach_id: DataTypes.UUID,
      source_series_id: DataTypes.UUID,
    },
    { tableName: 'session_series' },
  );

  sequelize.define(
    'SeriesPlayer',
    {
      series_id: { type: DataTypes.UUID, primaryKey: true },
      player_id: { type: DataTypes.UUID, primaryKey: true },
      org_id: DataTypes.UUID,
    },
    { tableName: 'series_players' },
  );
}
