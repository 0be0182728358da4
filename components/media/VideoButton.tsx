import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { useRuntime } from '@/contexts/RuntimeContext';
import { createYoutubeWatchUrl, parseYoutubeVideoId } from '@/domain/links';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useOpenLink } from '@/hooks/app/use-open-link';
import { useSettings } from '@/hooks/app/use-settings';
import type { HymnDetail } from '@/services/hymns/read-hymn';
import { layout } from '@/theme/layout';

export function VideoButton({ hymn }: { hymn: HymnDetail }) {
  const { t } = useTranslation();
  const { media } = useRuntime();
  const { videoMode } = useSettings().settings;
  const isOnline = useIsOnline();
  const openLink = useOpenLink();
  const videoId = hymn.youtubeUrl && parseYoutubeVideoId(hymn.youtubeUrl);
  if (!videoId) return null;

  const placement = isOnline ? videoMode : 'external';
  return (
    <View style={layout.chipRow}>
      <Chip
        testID="video-open"
        label={isOnline ? t('video.watch') : t('common.openExternally')}
        icon="youtube"
        onPress={() =>
          placement === 'external'
            ? openLink(createYoutubeWatchUrl(videoId))
            : media.openVideo({ hymnId: hymn.id, title: hymn.title, videoId, placement })
        }
      />
    </View>
  );
}
