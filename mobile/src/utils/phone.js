/** Returns the digits to dial for `phoneNumber` as typed. "+33 (0)6…" is dialled without its trunk prefix. */
export function toDialString(phoneNumber) {
  const dialledText = phoneNumber.includes('+') ? phoneNumber.replace('(0)', '') : phoneNumber;
  return dialledText.replace(/[^+\d]/g, '');
}
