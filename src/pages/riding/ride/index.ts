export { RidePage } from './ui/RidePage';
