export { useOpenServerPage, type ServerPagePath } from './model/useOpenServerPage';
