import { createYoutubeWatchUrl, parseAudioLink, parseYoutubeVideoId } from '@/domain/links';

const FILE_ID = '1aB_c-D2';
const DIRECT_URL = `https://drive.usercontent.google.com/download?id=${FILE_ID}&export=download&confirm=t`;
const VIDEO_ID = 'aqz-KE-bpKQ';

describe.each(['drive', 'docs', 'drive.usercontent'])('on %s.google.com', (subdomain) => {
  test.each([
    '/file/d/ID',
    '/file/d/ID/view?usp=sharing',
    '/file/d/ID/edit',
    '/file/d/ID/preview',
    '/file/u/1/d/ID/view',
    '/open?id=ID',
    '/uc?export=download&id=ID',
    '/download?id=ID',
  ])('%s becomes the direct download', (path) => {
    const link = `https://${subdomain}.google.com${path.replace('ID', FILE_ID)}`;
    expect(parseAudioLink(link)).toEqual({ provider: 'drive', url: DIRECT_URL });
  });
});

test("a Drive link's resource key is kept", () => {
  const link = `https://drive.google.com/file/d/${FILE_ID}/view?resourcekey=0-xY_z`;
  expect(parseAudioLink(link).url).toBe(`${DIRECT_URL}&resourcekey=0-xY_z`);
});

test.each([
  'https://example.org/tunes/dawn.mp3',
  'https://example.org/DAWN.WAV',
  'https://example.org/dawn.mp3?signature=a.b#t=5',
  'http://example.org/dawn.wav',
])('%s plays as it is', (url) => {
  expect(parseAudioLink(url)).toEqual({ provider: 'file', url });
});

test.each([
  'dawn.mp3',
  'https://example.org/dawn.txt',
  'https://example.org/dawn.mp3.txt',
  'https://example.org/play?file=dawn.mp3',
  'ftp://example.org/dawn.mp3',
  'javascript:alert(1)//dawn.mp3',
  'https://drive.google.com/open',
  `https://drive.google.com/drive/folders/${FILE_ID}`,
  `https://docs.google.com/document/d/${FILE_ID}/edit`,
  `https://drive.google.com.example.org/file/d/${FILE_ID}/view`,
])('%s is not an audio link', (link) => {
  expect(parseAudioLink(link)).toBeNull();
});

describe.each([
  'youtube.com',
  'www.youtube.com',
  'm.youtube.com',
  'music.youtube.com',
  'youtube-nocookie.com',
  'www.youtube-nocookie.com',
])('on %s', (host) => {
  test.each([
    '/watch?v=ID',
    '/watch?list=PL1&v=ID&t=5s',
    '/embed/ID',
    '/shorts/ID',
    '/live/ID?si=a',
  ])('%s names a video', (path) => {
    expect(parseYoutubeVideoId(`https://${host}${path.replace('ID', VIDEO_ID)}`)).toBe(VIDEO_ID);
  });
});

test.each([`https://youtu.be/${VIDEO_ID}?si=a`, createYoutubeWatchUrl(VIDEO_ID)])(
  '%s names a video',
  (link) => {
    expect(parseYoutubeVideoId(link)).toBe(VIDEO_ID);
  }
);

test.each([
  VIDEO_ID,
  'https://www.youtube.com/embed/videoseries?list=PL1',
  'https://www.youtube.com/embed/live_stream?channel=UC1',
  'https://www.youtube.com/playlist?list=PL1',
  'https://www.youtube.com/watch?v=<b>hymn</b>',
  `https://youtu.be/${VIDEO_ID.slice(1)}`,
  `https://youtu.be/${VIDEO_ID}x`,
  `https://youtube.com.example.org/watch?v=${VIDEO_ID}`,
  `https://youtube.com@example.org/watch?v=${VIDEO_ID}`,
  `javascript://youtube.com/watch?v=${VIDEO_ID}`,
])('%s names no video', (link) => {
  expect(parseYoutubeVideoId(link)).toBeNull();
});
