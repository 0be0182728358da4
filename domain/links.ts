const DRIVE_HOSTS = ['drive.google.com', 'docs.google.com', 'drive.usercontent.google.com'];
const DRIVE_FILE_PATH = /^\/file(?:\/u\/\d+)?\/d\/([\w-]+)(?:\/|$)/;
const DRIVE_QUERY_PATH = /^(?:\/u\/\d+)?\/(?:open|uc|download)\/?$/;
const DRIVE_FILE_ID = /^[\w-]+$/;
const AUDIO_FILE_PATH = /\.(?:mp3|wav)$/i;

const YOUTUBE_HOST = /^(?:(?:www|m|music)\.)?youtube(?:-nocookie)?\.com$/;
const YOUTUBE_VIDEO_PATH = /^\/(?:embed|shorts|live)\/([^/]+)\/?$/;
const YOUTUBE_VIDEO_ID = /^[\w-]{11}$/;
const YOUTUBE_RESERVED_IDS = ['videoseries', 'live_stream'];

export interface AudioSource {
  provider: 'drive' | 'file';
  /** The address of the audio bytes. */
  url: string;
}

function parseHttpUrl(link: string): URL | null {
  try {
    const url = new URL(link);
    return url.protocol === 'https:' || url.protocol === 'http:' ? url : null;
  } catch {
    return null;
  }
}

function parseDriveUrl(url: URL): AudioSource | null {
  const fileId = DRIVE_QUERY_PATH.test(url.pathname)
    ? url.searchParams.get('id')
    : DRIVE_FILE_PATH.exec(url.pathname)?.[1];
  if (!fileId || !DRIVE_FILE_ID.test(fileId)) return null;

  const query = new URLSearchParams({ id: fileId, export: 'download', confirm: 't' });
  // Older Drive files are refused without their resource key.
  const resourceKey = url.searchParams.get('resourcekey');
  if (resourceKey) query.set('resourcekey', resourceKey);
  return { provider: 'drive', url: `https://drive.usercontent.google.com/download?${query}` };
}

/** Returns the playable source of a Drive file link or an MP3/WAV link, or null for any other. */
export function parseAudioLink(link: string): AudioSource | null {
  const url = parseHttpUrl(link);
  if (!url) return null;
  if (DRIVE_HOSTS.includes(url.hostname.toLowerCase())) return parseDriveUrl(url);
  return AUDIO_FILE_PATH.test(url.pathname) ? { provider: 'file', url: url.href } : null;
}

function extractVideoIdCandidate(url: URL): string | null | undefined {
  const hostname = url.hostname.toLowerCase();
  if (hostname === 'youtu.be') return url.pathname.split('/')[1];
  if (!YOUTUBE_HOST.test(hostname)) return null;
  if (/^\/watch\/?$/.test(url.pathname)) return url.searchParams.get('v');
  return YOUTUBE_VIDEO_PATH.exec(url.pathname)?.[1];
}

/** Returns the 11-character video id in `link`, or null if `link` does not name a video. */
export function parseYoutubeVideoId(link: string): string | null {
  const url = parseHttpUrl(link);
  const videoId = url && extractVideoIdCandidate(url);
  if (!videoId || !YOUTUBE_VIDEO_ID.test(videoId)) return null;
  return YOUTUBE_RESERVED_IDS.includes(videoId) ? null : videoId;
}

export function createYoutubeWatchUrl(videoId: string): string {
  return `https://www.youtube.com/watch?v=${videoId}`;
}
