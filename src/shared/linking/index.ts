export { useIncomingUrl, useIncomingUrlListener } from './incomingUrls';
