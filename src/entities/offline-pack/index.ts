export { useTilePack } from './model/useTilePack';
