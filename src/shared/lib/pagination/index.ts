export { fetchAllPages } from './fetchAllPages';
