export { phoneDocuments } from './phoneDocuments';
