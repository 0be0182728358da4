import { useAnnouncement } from '@/hooks/app/use-announcement';
import { AppText, type AppTextProps } from './AppText';

/** Text that a screen reader says when it appears or changes. */
export function LiveText(props: AppTextProps & { children: string }) {
  useAnnouncement(props.children);
  return <AppText aria-live={props.role === 'alert' ? 'assertive' : 'polite'} {...props} />;
}
