export { requestSessionOnPhone } from './phoneSignIn';
