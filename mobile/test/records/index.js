// Builders of the records of docs/api.md. Each call returns a new id.

export * from './accounts';
export * from './files';
export * from './groups';
export * from './messages';
export * from './notifications';
export * from './organisations';
export * from './players';
export * from './posts';
export * from './results';
export * from './sessions';
