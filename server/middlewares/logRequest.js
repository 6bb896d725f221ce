/** Logs the path without its query string, which can hold a link token or a child's name. */
export function logRequest(request, response, next) {
  const startTime = performance.now();
  const { method, path } = request;
  const { logger } = request.app.locals.dependencies;
  response.on('finish', () => {
    logger.info({
      method,
      path,
      status: response.statusCode,
      duration_ms: Math.round(performance.now() - startTime),
      account_id: request.account?.id,
    });
  });
  next();
}
