export { ExplorePage } from './ui/ExplorePage';
