import type { z } from 'zod';
import { errorResponseSchema } from '@/domain/errors';
import { yieldToEventLoop } from '@/lib/event-loop';
import { ApiError, parseResponse } from './api-error';
import { fetchStreaming } from './streaming-fetch';

const DEFAULT_TIMEOUT_MS = 15_000;
/** A download that keeps progressing is still abandoned after this many timeouts (30 minutes). */
const MAX_DOWNLOAD_TIMEOUTS = 120;
const MAX_DOWNLOAD_BYTES = 256 * 1024 * 1024;
const MAX_BYTES_PER_TASK = 128 * 1024;

export interface RequestOptions {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** A `FormData`, or a value to send as JSON. */
  body?: unknown;
  token?: string;
  /** Covers the request and the whole response body. */
  timeoutMs?: number;
}

/** `fraction` is the share of the body received so far, or null if its length is unknown. */
type TextHandler = (text: string, fraction: number | null) => void;

export interface HttpClient {
  /** An empty response body is validated as `undefined`. */
  requestJson<Value>(
    path: string,
    schema: z.ZodType<Value>,
    options?: RequestOptions
  ): Promise<Value>;
  requestBytes(
    path: string,
    options?: RequestOptions
  ): Promise<{ bytes: Uint8Array<ArrayBuffer>; headers: Headers }>;
  /** Passes a large body to `onText` in pieces. It times out only when no data arrives. */
  downloadText(path: string, onText: TextHandler): Promise<Headers>;
}

function buildRequestInit({ method = 'GET', body, token }: RequestOptions): RequestInit {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  if (body === undefined || body instanceof FormData) return { method, headers, body };
  headers['Content-Type'] = 'application/json';
  return { method, headers, body: JSON.stringify(body) };
}

async function throwIfErrorStatus(response: Response): Promise<void> {
  if (response.ok) return;
  const body = await response.json().catch(() => undefined);
  const detail = errorResponseSchema.safeParse(body).data?.error;
  throw new ApiError('http', { status: response.status, detail });
}

/** Runs `request` under a timeout, which it can restart. Every rejection is an `ApiError`. */
function runWithTimeout<Result>(
  timeoutMs: number,
  request: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // The timer rejects by itself, because expo/fetch can leave a read pending after an abort.
  return new Promise<Result>((resolve, reject) => {
    function restartTimeout() {
      clearTimeout(timer);
      timer = setTimeout(() => reject(new ApiError('timeout')), timeoutMs);
    }
    restartTimeout();
    request(controller.signal, restartTimeout).then(resolve, reject);
  })
    .catch((error) => {
      controller.abort();
      throw error instanceof ApiError ? error : new ApiError('offline', { cause: error });
    })
    .finally(() => clearTimeout(timer));
}

async function readBodyText(response: Response, onText: TextHandler): Promise<void> {
  if (!response.body) throw new ApiError('invalid_response');
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  const totalBytes = Number(response.headers.get('Uncompressed-Length'));
  let receivedBytes = 0;
  let bytesAtLastYield = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    for (let offset = 0; offset < chunk.value.length; offset += MAX_BYTES_PER_TASK) {
      const bytes = chunk.value.subarray(offset, offset + MAX_BYTES_PER_TASK);
      receivedBytes += bytes.length;
      if (receivedBytes > MAX_DOWNLOAD_BYTES) throw new ApiError('invalid_response');
      const fraction = totalBytes > 0 ? Math.min(1, receivedBytes / totalBytes) : null;
      onText(decoder.decode(bytes, { stream: true }), fraction);
      if (receivedBytes - bytesAtLastYield < MAX_BYTES_PER_TASK) continue;
      bytesAtLastYield = receivedBytes;
      await yieldToEventLoop();
    }
  }
  // A body with a missing chunk can still be valid JSON.
  if (totalBytes > 0 && receivedBytes !== totalBytes) throw new ApiError('invalid_response');
}

/** Every method rejects with an `ApiError`. `baseUrl` is empty for the page's own origin. */
export function createHttpClient(baseUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): HttpClient {
  const buildUrl = (path: string) => baseUrl.replace(/\/$/, '') + path;

  function sendRequest<Result>(
    path: string,
    options: RequestOptions,
    readBody: (response: Response) => Promise<Result>
  ): Promise<Result> {
    return runWithTimeout(options.timeoutMs ?? timeoutMs, async (signal) => {
      const response = await fetch(buildUrl(path), { ...buildRequestInit(options), signal });
      await throwIfErrorStatus(response);
      return readBody(response);
    });
  }

  return {
    requestJson: (path, schema, options = {}) =>
      sendRequest(path, options, async (response) => {
        const text = await response.text();
        return parseResponse(() => schema.parse(text === '' ? undefined : JSON.parse(text)));
      }),
    requestBytes: (path, options = {}) =>
      sendRequest(path, options, async (response) => ({
        bytes: new Uint8Array(await response.arrayBuffer()),
        headers: response.headers,
      })),
    downloadText: (path, onText) =>
      runWithTimeout(timeoutMs, async (signal, restartTimeout) => {
        const deadline = Date.now() + timeoutMs * MAX_DOWNLOAD_TIMEOUTS;
        const response = await fetchStreaming(buildUrl(path), signal);
        await throwIfErrorStatus(response);
        await readBodyText(response, (text, fraction) => {
          if (signal.aborted || Date.now() > deadline) throw new ApiError('timeout');
          restartTimeout();
          onText(text, fraction);
        });
        return response.headers;
      }),
  };
}
