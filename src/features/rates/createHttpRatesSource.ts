import type { RatesSource } from './ratesSource';

const FETCH_TIMEOUT_MS = 8_000;

/** `timeoutMs` covers the whole response, its body included. */
export function createHttpRatesSource(url: string, timeoutMs = FETCH_TIMEOUT_MS): RatesSource {
  return {
    async fetchRates(etag) {
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await fetch(url, {
        // no-cache makes the system's HTTP cache revalidate instead of answering from its copy.
        headers: { 'Cache-Control': 'no-cache', ...(etag !== null && { 'If-None-Match': etag }) },
        credentials: 'omit',
        signal,
      });
      if (response.status === 304) return { status: 'notModified' };
      if (response.status !== 200) return { status: 'httpError' };
      const body = await response.text();
      // On Android, text() resolves with the partial body after a timeout.
      if (signal.aborted) throw new Error(`Response body exceeded timeoutMs ${timeoutMs}`);
      return {
        status: 'modified',
        body,
        etag: response.headers.get('ETag'),
      };
    },
  };
}
