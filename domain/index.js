export * from './accounts.js';
export * from './attendance.js';
export * from './calendar.js';
export * from './errorCodes.js';
export * from './limits.js';
export * from './notifications.js';
export * from './recordPermissions.js';
export * from './sessions.js';
