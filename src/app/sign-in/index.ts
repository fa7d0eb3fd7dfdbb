export { requestSessionFromServer } from './requestSession';
