export { storeBilling } from './storeBilling';
