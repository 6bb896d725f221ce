/** Tells whether `error` refuses a link's token: expired, used, or truncated by a mail client. */
export function isLinkError(error) {
  if (error?.code === 'VALIDATION_FAILED') {
    return error.details.some((detail) => detail.field === 'token');
  }
  return error?.code === 'LINK_INVALID';
}
