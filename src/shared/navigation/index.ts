export type { PageProps, ScreenParams, TabParams } from './screenParams';
export { useDiscardGuard } from './useDiscardGuard';
