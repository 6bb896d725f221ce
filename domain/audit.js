/** Every `action` of the audit log, by the category that filters it. The app has a sentence for each. */
export const AUDIT_ACTIONS_BY_CATEGORY = {
  accounts: [
    'organisation_created',
    'account_created',
    'activation_sent',
    'activation_resent',
    'account_activated',
    'account_renamed',
    'account_role_changed',
    'account_email_changed',
    'account_email_confirmed',
    'password_changed',
    'password_reset',
    'account_suspended',
    'account_reactivated',
  ],
  access: [
    'guardian_linked',
    'guardian_unlinked',
    'club_coach_chosen',
    'club_coach_removed',
    'group_created',
    'group_member_added',
    'group_member_removed',
    'share_created',
    'share_revoked',
  ],
  data: [
    'consent_given',
    'consent_refused',
    'medical_document_deleted',
    'player_archived',
    'player_restored',
    'player_exported',
    'player_deletion_requested',
    'player_deletion_withdrawn',
    'player_deletion_declined',
    'player_erased',
    'account_deletion_requested',
    'account_deletion_withdrawn',
    'account_deletion_declined',
    'account_erased',
  ],
};

export const AUDIT_CATEGORIES = Object.keys(AUDIT_ACTIONS_BY_CATEGORY);

export const AUDIT_ACTIONS = Object.values(AUDIT_ACTIONS_BY_CATEGORY).flat();
