import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern and not the URL, which can hold positions, invite codes or OAuth codes. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startMs);
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs,
        },
        'Request served'
      );
    });
    next();
  };
}
