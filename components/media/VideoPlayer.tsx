import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LiveText } from '@/components/ui/LiveText';
import { createYoutubeWatchUrl } from '@/domain/links';
import { useOpenLink } from '@/hooks/app/use-open-link';
import type { Video } from '@/services/media/media-player';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { YoutubeFrame } from './YoutubeFrame';

/** YouTube's terms require a player of at least this width and height. */
export const MIN_PLAYER_SIZE = 200;
const LOAD_TIMEOUT_MS = 15_000;

interface VideoPlayerProps {
  video: Video;
  width: number;
  height: number;
}

export function VideoPlayer({ video: { videoId, title }, width, height }: VideoPlayerProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [status, setStatus] = useState<'loading' | 'overdue' | 'ready' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('overdue'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  // An overdue player stays mounted, because a slow connection may still deliver it.
  return (
    <View style={{ width, alignSelf: 'center' }}>
      {status !== 'failed' && (
        <YoutubeFrame
          videoId={videoId}
          title={title}
          width={width}
          height={height}
          onReady={() => setStatus((current) => (current === 'failed' ? current : 'ready'))}
          onError={() => setStatus('failed')}
        />
      )}
      {(status === 'failed' || status === 'overdue') && (
        <View style={styles.notice}>
          <LiveText role="alert" variant="small" color="onChrome" style={layout.centeredText}>
            {status === 'failed' ? t('video.unavailable') : t('video.overdue')}
          </LiveText>
          <Button
            variant="primary"
            label={t('common.openExternally')}
            onPress={() => openLink(createYoutubeWatchUrl(videoId))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
