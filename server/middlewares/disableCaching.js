/** Keeps responses out of the phone's HTTP cache, which outlives a sign-out. */
export function disableCaching(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
