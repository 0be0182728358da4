import { useEffect, useEffectEvent, useRef } from 'react';
import type { YoutubeFrameProps } from './YoutubeFrame';

const PLAYER_ORIGIN = 'https://www.youtube-nocookie.com';
const HANDSHAKE_INTERVAL_MS = 250;

function parseEventName(data: unknown): unknown {
  try {
    return JSON.parse(String(data)).event;
  } catch {
    return undefined;
  }
}

/** Speaks the IFrame API's message protocol directly, so that no YouTube script runs on our origin. */
export function YoutubeFrame({
  videoId,
  title,
  width,
  height,
  onReady,
  onError,
}: YoutubeFrameProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const reportEvent = useEffectEvent((eventName: unknown) =>
    eventName === 'onError' ? onError() : onReady()
  );

  useEffect(() => {
    const player = frameRef.current?.contentWindow;
    const postToPlayer = (message: object) =>
      player?.postMessage(JSON.stringify({ ...message, id: 1, channel: 'widget' }), PLAYER_ORIGIN);
    const handshakeTimer = setInterval(
      () => postToPlayer({ event: 'listening' }),
      HANDSHAKE_INTERVAL_MS
    );

    function handleMessage({ origin, source, data }: MessageEvent) {
      if (origin !== PLAYER_ORIGIN || source !== player) return;
      const eventName = parseEventName(data);
      if (eventName === 'initialDelivery') {
        clearInterval(handshakeTimer);
        postToPlayer({ event: 'command', func: 'addEventListener', args: ['onError'] });
      }
      reportEvent(eventName);
    }

    window.addEventListener('message', handleMessage);
    return () => {
      clearInterval(handshakeTimer);
      window.removeEventListener('message', handleMessage);
    };
  }, []);

  const query = new URLSearchParams({
    autoplay: '1',
    playsinline: '1',
    rel: '0',
    enablejsapi: '1',
    origin: window.location.origin,
  });
  return (
    <iframe
      ref={frameRef}
      title={title}
      src={`${PLAYER_ORIGIN}/embed/${videoId}?${query}`}
      allow="autoplay; encrypted-media; fullscreen; picture-in-picture"
      referrerPolicy="strict-origin-when-cross-origin"
      style={{ width, height, border: 0 }}
    />
  );
}
