import { test as base, expect } from './support/fixtures';
import { startMediaServer } from './support/media-server';
import { answerForYoutube, YOUTUBE_URL } from './support/youtube-stand-in';

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright requires a destructuring pattern
  mediaServer: async ({}, provide) => {
    const mediaServer = await startMediaServer();
    await provide(mediaServer);
    await mediaServer.stop();
  },
  openWithAudio: ({ app, remoteAdmin, mediaServer }, provide) =>
    provide(async (fileName) => {
      await remoteAdmin.editHymn('sb-1', {
        audioUrl: `${mediaServer.url}/${fileName}`,
        youtubeUrl: YOUTUBE_URL,
      });
      await app.visitHymn('sb-1');
    }),
});

async function startPlayback(app) {
  await app.getByTestId('audio-play').click();
  await expect(app.getByTestId('audio-time')).toHaveText(/^0:0[1-9]/);
}

async function setVideoMode(page, name) {
  await page.goto('/settings');
  await page.getByRole('radio', { name }).click();
}

for (const fileName of ['tune.wav', 'tune.mp3']) {
  test(`${fileName} plays, pauses, seeks and resumes`, async ({ app, page, openWithAudio }) => {
    await openWithAudio(fileName);
    await startPlayback(app);
    await app.pressButton('Pause');
    await app.getByTestId('audio-seek').fill('12');
    await page.waitForTimeout(1_500);
    await expect(app.getByTestId('audio-time')).toHaveText(/^0:12/);
    await app.pressButton('Play');
    await expect(app.getByTestId('audio-time')).toHaveText(/^0:1[3-9]/, { timeout: 8_000 });
  });
}

test('acceptance 2: offline, lyrics show and audio is disabled until the network returns', async ({
  app,
  context,
  openWithAudio,
}) => {
  await openWithAudio('tune.wav');
  await app.pressButton('Back');
  await context.setOffline(true);
  await app.getByTestId('hymn-row').first().click();
  await expect(app.getByTestId('reader-lyrics')).toContainText('The morning breaks');
  await expect(app.getByTestId('audio-play')).toBeDisabled();
  await context.setOffline(false);
  await expect(app.getByTestId('audio-play')).toBeEnabled();
});

test('a hymn without links has no media controls', async ({ app }) => {
  await app.visitHymn('sb-2');
  await expect(app.getByTestId('audio-bar').or(app.getByTestId('video-open'))).toHaveCount(0);
});

for (const fileName of ['missing.mp3', 'page.mp3', 'hanging.mp3']) {
  test(`${fileName} ends in "Audio unavailable." with a retry`, async ({ app, openWithAudio }) => {
    await openWithAudio(fileName);
    await app.getByTestId('audio-play').click();
    await expect(app.getText('Audio unavailable.')).toBeVisible({ timeout: 30_000 });
    await expect(app.getButton('Try again')).toBeEnabled();
  });
}

test('the dock follows the reader to the list', async ({ app, openWithAudio }) => {
  await openWithAudio('tune.wav');
  await startPlayback(app);
  await app.pressButton('Back');
  await expect(app.getByTestId('dock-play')).toHaveAccessibleName('Pause');
});

test('immersive mode hides the audio controls while the sound goes on', async ({
  app,
  openWithAudio,
}) => {
  await openWithAudio('tune.wav');
  await startPlayback(app);
  await app.pressButton('Immersive mode');
  await expect(app.getButton('Pause')).toBeHidden();
  await app.pressButton('Show the controls');
  await expect(app.getButton('Pause')).toBeVisible();
});

test('the next play after a sync uses the changed link', async ({
  app,
  remoteAdmin,
  mediaServer,
  openWithAudio,
}) => {
  await openWithAudio('tune.wav');
  await startPlayback(app);
  await app.pressButton('Back');
  await remoteAdmin.editHymn('sb-1', { audioUrl: `${mediaServer.url}/tune.mp3` });
  await app.syncLibrary();
  await app.getByTestId('hymn-row').first().click();
  await startPlayback(app);
  expect(mediaServer.requestedPaths.at(-1)).toBe('/tune.mp3');
});

test('opening the video pauses the audio', async ({ app, page, openWithAudio }) => {
  await answerForYoutube(page);
  await openWithAudio('tune.wav');
  await startPlayback(app);
  await app.getByTestId('video-open').click();
  await expect(app.getByTestId('audio-play')).toHaveAccessibleName('Play', { timeout: 5_000 });
});

test('playing the audio closes the video', async ({ app, page, openWithAudio }) => {
  await answerForYoutube(page);
  await openWithAudio('tune.wav');
  await app.getByTestId('video-open').click();
  await app.getByTestId('video-panel').waitFor();
  await startPlayback(app);
  await expect(app.getByTestId('video-panel')).toBeHidden();
});

test.describe('the mini player', () => {
  let loadedUrls;
  test.beforeEach(async ({ app, page, remoteAdmin }) => {
    loadedUrls = await answerForYoutube(page);
    await remoteAdmin.editHymn('sb-1', { youtubeUrl: YOUTUBE_URL });
    await setVideoMode(page, 'Mini player');
    await app.visitHymn('sb-1');
    await app.getByTestId('video-open').click();
  });

  test('survives three hymn changes without a reload', async ({ app, page }) => {
    for (const id of ['sb-2', 'sb-3', 'sb-4']) {
      await app.pressButton('Next hymn');
      await expect(page).toHaveURL(`/hymn/${id}`);
    }
    await expect(app.getByTestId('video-mini').locator('iframe')).toBeVisible();
    expect(loadedUrls).toHaveLength(1);
  });

  test('can be dragged', async ({ app, page }) => {
    const { x, y } = await app.getByTestId('video-mini').boundingBox();
    await page.mouse.move(x + 40, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 40, y - 200, { steps: 20 });
    await page.mouse.up();
    await expect
      .poll(async () => (await app.getByTestId('video-mini').boundingBox()).y)
      .toBeLessThan(y - 150);
  });
});

test('external mode opens the video outside the app', async ({
  app,
  page,
  context,
  remoteAdmin,
}) => {
  await answerForYoutube(page);
  await remoteAdmin.editHymn('sb-1', { youtubeUrl: YOUTUBE_URL });
  await setVideoMode(page, 'External');
  await app.visitHymn('sb-1');
  const openedPage = context.waitForEvent('page');
  await app.getByTestId('video-open').click();
  await expect(await openedPage).toHaveURL('https://www.youtube.com/watch?v=AAAAAAAAAAA');
});

test('a video that may not be embedded offers to open externally', async ({
  app,
  page,
  openWithAudio,
}) => {
  await answerForYoutube(page, { errorCode: 150 });
  await openWithAudio('tune.wav');
  await app.getByTestId('video-open').click();
  await expect(app.getByTestId('video-panel')).toContainText('may not be played inside the app');
  await expect(app.getButton('Open externally')).toBeVisible();
});

test('offline, the video button offers to open externally', async ({
  app,
  context,
  openWithAudio,
}) => {
  await openWithAudio('tune.wav');
  await context.setOffline(true);
  await expect(app.getByTestId('video-open')).toHaveAccessibleName('Open externally');
});

test('launching, reading and searching contact only our server', async ({
  app,
  context,
  server,
  openWithAudio,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await openWithAudio('tune.wav');
  await app.pressButton('Back');
  await app.syncLibrary();
  await app.openTab('Search');
  await app.getByTestId('search-input').fill('morning');
  await app.getByTestId('search-result').first().click();
  await app.getByTestId('video-open').waitFor();
  expect([...origins]).toEqual([server.url]);
});
