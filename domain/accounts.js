export const ORGANISATION_TYPES = ['club', 'committee', 'league'];

export const ACCOUNT_STATUSES = ['invited', 'active', 'suspended'];

export const ACTIVATION_LINK_LIFETIME_HOURS = 14 * 24;

export const LOCALES = ['fr', 'en'];

export const ROLES = ['family', 'coach', 'section_head', 'specialist', 'admin'];

/** Roles that manage accounts, players and family links. */
export const ADMIN_ROLES = ['admin'];

/** Roles that plan sessions and read the full record of every player of their organisation. */
export const MANAGER_ROLES = ['section_head', ...ADMIN_ROLES];

/** Roles that lead sessions and take attendance. */
export const COACHING_ROLES = ['coach', ...MANAGER_ROLES];

export const STAFF_ROLES = ['specialist', ...COACHING_ROLES];
