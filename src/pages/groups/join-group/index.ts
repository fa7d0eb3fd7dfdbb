export { JoinGroupPage } from './ui/JoinGroupPage';
