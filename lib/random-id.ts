import { getRandomValues } from 'expo-crypto';
import { fromUint8Array } from 'js-base64';

/** Returns random bytes as base64url. Browsers offer `randomUUID` only on https pages. */
export function createRandomId(byteCount = 12): string {
  return fromUint8Array(getRandomValues(new Uint8Array(byteCount)), true);
}
