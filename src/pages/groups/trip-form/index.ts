export { EditTripPage } from './ui/EditTripPage';
export { NewTripPage } from './ui/NewTripPage';
