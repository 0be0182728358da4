import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { NATIVE_STATE_PREFIX, SIGN_IN_APP_RETURN_URL, type SignInRequest } from '@/domain/auth-api';
import { createRandomId } from './random-id';

const SECRET_BYTE_COUNT = 32;

interface GoogleClient {
  clientId: string;
  redirectUri: string;
  authorizationEndpoint: string;
}

/**
 * Builds one sign-in request ahead of the tap, because browsers block a popup that opens after an
 * `await`. `promptForAccount` resolves to null if the user cancels.
 */
export async function prepareGoogleSignIn({
  clientId,
  redirectUri,
  authorizationEndpoint,
}: GoogleClient) {
  const isWeb = Platform.OS === 'web';
  const secret = createRandomId(SECRET_BYTE_COUNT);
  const request = new AuthRequest({
    clientId,
    redirectUri,
    responseType: ResponseType.IdToken,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    usePKCE: false,
    state: (isWeb ? '' : NATIVE_STATE_PREFIX) + createRandomId(),
    extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, secret) },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint });

  async function promptForAccount(): Promise<SignInRequest | null> {
    // `request.promptAsync` would wait for `redirectUri`, but on a phone that page forwards to the app.
    const browserResult = await openAuthSessionAsync(
      url,
      isWeb ? redirectUri : SIGN_IN_APP_RETURN_URL
    );
    if (browserResult.type !== 'success') return null;
    const response = request.parseReturnUrl(browserResult.url);
    if (response.type === 'error' && response.params.error !== 'access_denied')
      throw response.error;
    return response.type === 'success' ? { idToken: response.params.id_token ?? '', secret } : null;
  }

  return { promptForAccount };
}
