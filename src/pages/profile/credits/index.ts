export { CreditsPage } from './ui/CreditsPage';
