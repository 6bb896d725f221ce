/** Returns a time zone where it is now between 12:00 and 13:00, so that the next hours are all "today". */
export function getMiddayTimeZone() {
  // The Etc zones have inverted signs: Etc/GMT+3 is three hours behind UTC.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
