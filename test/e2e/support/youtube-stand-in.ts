export const YOUTUBE_URL = 'https://youtu.be/AAAAAAAAAAA';

/** Serves a player page in YouTube's place, and returns the list of the URLs that were loaded. */
export async function answerForYoutube(page, { errorCode = 0 } = {}) {
  const loadedUrls = [];
  const body = `<!doctype html><html lang="en"><title>Player</title><body style="background:#000">
    <script>
      parent.postMessage(JSON.stringify({ event: 'readyToListen' }), '*');
      addEventListener('message', ({ data, source, origin }) => {
        const { event, args } = JSON.parse(data);
        const sendReply = (message) => source.postMessage(JSON.stringify(message), origin);
        if (event === 'listening') sendReply({ event: 'initialDelivery', info: {} });
        if (args?.[0] === 'onError' && ${errorCode}) sendReply({ event: 'onError', info: ${errorCode} });
      });
    </script>`;
  await page.context().route(/^https:\/\/www\.youtube(-nocookie)?\.com\//, (route) => {
    loadedUrls.push(route.request().url());
    return route.fulfill({ contentType: 'text/html', body });
  });
  return loadedUrls;
}
