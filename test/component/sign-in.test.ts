import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { redirectSystemPath } from '@/app/+native-intent';
import { prepareGoogleSignIn } from '@/lib/google-sign-in';
import { mockGoogleResponse } from './support/google';

const CLIENT = {
  clientId: 'client-id',
  redirectUri: 'https://hymns.example.org/auth/return',
  authorizationEndpoint: 'https://google.example.org/authorize',
};

async function promptForAccount() {
  return (await prepareGoogleSignIn(CLIENT)).promptForAccount();
}

function getLastRequest() {
  const [url, returnUrl] = jest.mocked(openAuthSessionAsync).mock.lastCall;
  return { params: new URL(url).searchParams, returnUrl };
}

describe('Google sign-in', () => {
  beforeEach(() => mockGoogleResponse({ id_token: 'id-token' }));

  test("redirects to the server's page, and waits for the app's return URL", async () => {
    await promptForAccount();

    expect(getLastRequest().params.get('redirect_uri')).toBe(CLIENT.redirectUri);
    expect(getLastRequest().returnUrl).toBe('descant://auth/return');
  });

  test("marks its state as a phone's", async () => {
    await promptForAccount();

    expect(getLastRequest().params.get('state')).toMatch(/^native\../);
  });

  test('returns the ID token, and the secret whose hash was the nonce', async () => {
    const { idToken, secret } = await promptForAccount();

    const secretHash = createHash('sha256').update(secret).digest('hex');
    expect(idToken).toBe('id-token');
    expect(getLastRequest().params.get('nonce')).toBe(secretHash);
  });

  test('refuses a response with another state', async () => {
    mockGoogleResponse({ id_token: 'id-token', state: 'native.other' });

    await expect(promptForAccount()).rejects.toMatchObject({ code: 'state_mismatch' });
  });

  test('returns null if the user denies access', async () => {
    mockGoogleResponse({ error: 'access_denied' });

    expect(await promptForAccount()).toBeNull();
  });

  test('returns null if the user closes the browser', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' });

    expect(await promptForAccount()).toBeNull();
  });
});

describe('an incoming link', () => {
  const path = 'descant://auth/return#id_token=id-token';

  test('is ignored if it is the sign-in response', () => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  });

  test('opens the hymn list if the sign-in response starts the app', () => {
    expect(redirectSystemPath({ path, initial: true })).toBe('/');
  });

  test('reaches the router otherwise', () => {
    const link = 'descant://hymn/hymn-1';

    expect(redirectSystemPath({ path: link, initial: false })).toBe(link);
  });
});
