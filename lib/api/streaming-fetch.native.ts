import { fetch } from 'expo/fetch';

/** React Native's global `fetch` has no body stream. */
export function fetchStreaming(url: string, signal: AbortSignal): Promise<Response> {
  return fetch(url, { signal });
}
