/** A `fetch` whose response body can be read as it arrives. */
export function fetchStreaming(url: string, signal: AbortSignal): Promise<Response> {
  return fetch(url, { signal });
}
