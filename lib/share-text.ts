import { Share } from 'react-native';

export type ShareMethod = 'shareSheet' | 'clipboard';

export async function shareText(text: string): Promise<ShareMethod> {
  await Share.share({ message: text });
  return 'shareSheet';
}
