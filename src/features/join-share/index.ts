export { useShareActions } from './model/useShareActions';
