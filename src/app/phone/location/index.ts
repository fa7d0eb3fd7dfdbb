export { phoneLocation } from './phoneLocation';
