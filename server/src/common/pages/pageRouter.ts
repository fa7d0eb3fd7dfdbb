import path from 'node:path';
import { Eta } from 'eta';
import { Router, type ErrorRequestHandler, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { ServerContext } from '../context';
import { resolveHttpError } from '../http/errorHandler';

/** An HTML page. */
export interface Page {
  path: string;
  handleGet?: RequestHandler;
  handlePost?: RequestHandler;
}

const templateEngine = new Eta({ views: path.join(import.meta.dirname, '../..'), cache: true });

/** `template` is the path of an .eta file from `src/`. Its `<%= %>` tags escape their values. */
export function sendPage(response: Response, template: string, data: object = {}): void {
  response.type('html').send(templateEngine.render(template, data));
}

export function sendSuccessPage(
  response: Response,
  message: { title: string; text: string }
): void {
  sendPage(response, 'common/pages/templates/success', message);
}

function convertToPolicySource(redirectUri: string): string {
  const { origin, protocol } = new URL(redirectUri);
  return protocol.startsWith('http') ? origin : protocol;
}

/**
 * Browsers apply `form-action` to the redirect that follows a form. Helmet's default
 * `upgrade-insecure-requests` is omitted: every URL is relative, and it breaks a plain HTTP server.
 */
function createSecurityPolicy(redirectUris: string[]): RequestHandler {
  return helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
      frameAncestors: ["'none'"],
      formAction: ["'self'", ...redirectUris.map(convertToPolicySource)],
    },
  });
}

function createErrorPageHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status } = resolveHttpError(error, logger);
    sendPage(response.status(status), 'common/pages/templates/error', {
      isServerError: status >= 500,
    });
  };
}

export function createPageRouter({ config, logger }: ServerContext, pages: Page[]): Router {
  const router = Router();
  const securityPolicy = createSecurityPolicy(config.OAUTH_REDIRECT_URIS);
  for (const page of pages) {
    if (page.handleGet) router.get(page.path, securityPolicy, page.handleGet);
    if (page.handlePost) router.post(page.path, securityPolicy, page.handlePost);
  }
  return router.use(createErrorPageHandler(logger));
}
