import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform, ScrollView, Share } from 'react-native';
import YoutubeIframe from 'react-native-youtube-iframe';
import en from '@/locales/en.json';
import { LYRICS } from './support/library';
import { setAppState } from './support/phone';
import { launchApp, pressButton } from './support/test-app';

const [FIRST_LINE] = LYRICS.split('\n');

async function launchReader() {
  launchApp('/hymn/hymn-1');
  await screen.findByTestId('reader-lyrics');
}

test('Share passes the title, the reference and the lyrics to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launchReader();

  await pressButton(en.reader.menu);
  await pressButton(en.common.share);

  expect(share).toHaveBeenCalledWith({ message: `The Lantern (Songs of the Bay #1)\n\n${LYRICS}` });
});

test('naming a new list opens no second modal, which iOS could fail to dismiss', async () => {
  await launchReader();

  await pressButton(en.reader.menu);
  await pressButton(en.reader.addToList);
  await pressButton(en.lists.create);

  expect(screen.getByPlaceholderText(en.lists.namePlaceholder)).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

describe('a line of verse', () => {
  async function layOutFirstLine(...texts: string[]) {
    await launchReader();
    const nativeEvent = { lines: texts.map((text) => ({ text })) };
    fireEvent(screen.getByText(FIRST_LINE), 'textLayout', { nativeEvent });
  }

  test('keeps every word when it wraps, with the rest indented', async () => {
    await layOutFirstLine('A lantern ', 'by the quiet ', 'river');

    const rest = screen.getByText('by the quiet river', { includeHiddenElements: true });
    expect(screen.getByText('A lantern')).toBeOnTheScreen();
    expect(rest).toHaveStyle({ paddingLeft: 18 });
  });

  test('is one element for a screen reader when it wraps', async () => {
    await layOutFirstLine('A lantern ', 'by the quiet river');

    expect(screen.getByText('A lantern')).toHaveAccessibleName(FIRST_LINE);
    expect(screen.queryByText('by the quiet river')).not.toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  const pressSystemBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  test('Back leaves immersive mode first, and then the Reader', async () => {
    await launchReader();
    await pressButton(en.reader.immersive);
    expect(screen.queryByTestId('reader-menu')).not.toBeOnTheScreen();

    pressSystemBack();
    expect(screen.getByTestId('reader-menu')).toBeOnTheScreen();

    pressSystemBack();
    expect(await screen.findAllByTestId('hymn-row')).toHaveLength(2);
  });
}

describe('after the system ends the app', () => {
  test('the hymn that was open in the background reopens at its scroll offset', async () => {
    await launchReader();
    const nativeEvent = { contentOffset: { y: 240 } };
    fireEvent.scroll(screen.getByTestId('reader-scroll'), { nativeEvent });
    await setAppState('background');
    screen.unmount();

    launchApp();
    fireEvent(await screen.findByTestId('reader-scroll'), 'contentSizeChange');

    expect(screen.getByTestId('reader-title')).toHaveTextContent('The Lantern');
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 240, animated: false });
  });

  test('a link takes precedence over the hymn that was open', async () => {
    await launchReader();
    await setAppState('background');
    screen.unmount();

    launchApp('/hymn/hymn-2');

    expect(await screen.findByTestId('reader-title')).toHaveTextContent('Harbor Lights');
  });
});

describe('the video player', () => {
  const queryWebView = () => screen.UNSAFE_queryByType('WebView');

  beforeEach(async () => {
    await launchReader();
    await pressButton(en.video.watch);
    await waitFor(() => expect(queryWebView()).toBeOnTheScreen());
  });

  test('loads a local page, with the app id as its Referer', () => {
    expect(queryWebView().props.source).toEqual({
      html: expect.stringContaining('abcdefghijk'),
      baseUrl: 'https://org.example.hymns',
    });
  });

  test("resizes the library's 16:9 page to fill the frame", () => {
    expect(queryWebView().props.source.html).toContain('class="container"');
    expect(queryWebView().props.injectedJavaScript).toMatch(/\.container.*height: 100vh/);
  });

  test('is unmounted while the app is in the background', async () => {
    await setAppState('background');

    expect(queryWebView()).not.toBeOnTheScreen();
  });

  test('does not start by itself when the app returns to the foreground', async () => {
    await setAppState('background');
    await setAppState('active');

    expect(screen.UNSAFE_getByType(YoutubeIframe).props.play).toBe(false);
  });

  test('offers to open the video externally after an error code that the library lacks', () => {
    const data = JSON.stringify({ eventType: 'playerError', data: 153 });

    fireEvent(queryWebView(), 'message', { nativeEvent: { data } });

    expect(screen.getByRole('button', { name: en.common.openExternally })).toBeOnTheScreen();
  });
});
