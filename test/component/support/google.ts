import { openAuthSessionAsync } from 'expo-web-browser';
import { SIGN_IN_APP_RETURN_URL } from '@/domain/auth-api';

/** Makes the browser return `params`, and the request's own `state` unless `params` has one. */
export function mockGoogleResponse(params: Record<string, string>): void {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (requestUrl) => {
    const state = new URL(requestUrl).searchParams.get('state');
    const fragment = new URLSearchParams({ state, ...params });
    return { type: 'success', url: `${SIGN_IN_APP_RETURN_URL}#${fragment}` };
  });
}
