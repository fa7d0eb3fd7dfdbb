export { NewRoutePage } from './ui/NewRoutePage';
