import cors from 'cors';
import { Router } from 'express';
import helmet from 'helmet';
import type { ServerModule } from '../src/common/serverModule';
import { appOrigin } from './developmentContext';

const PREFLIGHT_MAX_AGE_S = 3600;

/** Lets the app in a browser call the API and keep its link to the sign-in window. A phone needs neither. */
export const browserAccessModule: ServerModule = {
  name: 'browser-access',
  operations: [],
  createRouter: () =>
    Router().use(
      cors({ origin: appOrigin, maxAge: PREFLIGHT_MAX_AGE_S }),
      helmet.crossOriginResourcePolicy({ policy: 'same-site' }),
      helmet.crossOriginOpenerPolicy({ policy: 'unsafe-none' })
    ),
};
