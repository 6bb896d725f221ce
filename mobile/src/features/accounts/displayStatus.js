import { ACCOUNT_STATUSES } from '@tamis/domain';

// The API gives an imported account the status `invited`, with no `invited_at` until its link is sent.

export const DISPLAY_STATUSES = ['not_invited', ...ACCOUNT_STATUSES];

export function getDisplayStatus({ status, invited_at }) {
  return status === 'invited' && !invited_at ? 'not_invited' : status;
}

/** Returns the parameters of `GET /accounts` for one of `DISPLAY_STATUSES`. */
export function toStatusFilters(displayStatus) {
  if (displayStatus === 'not_invited' || displayStatus === 'invited') {
    return { status: 'invited', has_invitation: displayStatus === 'invited' };
  }
  return { status: displayStatus };
}
