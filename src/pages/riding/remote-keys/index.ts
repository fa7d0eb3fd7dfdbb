export { RemoteKeysPage } from './ui/RemoteKeysPage';
