export type { PageProps, ScreenParams, TabParams } from './screenParams';
