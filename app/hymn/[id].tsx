import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/app/Screen';
import { AudioBar } from '@/components/media/AudioBar';
import { EmbeddedVideoLayout } from '@/components/media/EmbeddedVideoLayout';
import { MissingHymnState } from '@/components/reader/MissingHymnState';
import { PageButtons } from '@/components/reader/PageButtons';
import { ReaderActions } from '@/components/reader/ReaderActions';
import { ReaderScroll } from '@/components/reader/ReaderScroll';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useSetJumpDigits } from '@/contexts/JumpContext';
import { useTheme } from '@/contexts/ThemeContext';
import { formatHymnReference } from '@/domain/hymn';
import { useKeyActions } from '@/hooks/app/use-key-actions';
import { useSettings } from '@/hooks/app/use-settings';
import { useImmersiveMode } from '@/hooks/reader/use-immersive-mode';
import { useReader } from '@/hooks/reader/use-reader';
import { useScreenWakeLock } from '@/hooks/reader/use-screen-wake-lock';

export default function ReaderScreen() {
  const { t } = useTranslation();
  const colors = useTheme();
  const isFocused = useIsFocused();
  const setJumpDigits = useSetJumpDigits();
  const reader = useReader();
  const { params, listPosition, showPrevious, showNext } = reader;
  const hymn = reader.query.data;
  const { isImmersive, setIsImmersive } = useImmersiveMode(isFocused);
  useScreenWakeLock(useSettings().settings.keepAwake);
  useKeyActions(isFocused ? { ArrowLeft: showPrevious, ArrowRight: showNext } : {});

  return (
    <Screen
      title={hymn ? formatHymnReference(hymn.songbookAbbr, hymn.number) : t('reader.title')}
      titleAction={{ hint: t('jump.title'), onPress: () => setJumpDigits('') }}
      actions={hymn && <ReaderActions hymn={hymn} params={params} />}
      isHeaderHidden={isImmersive}
      player={hymn?.audioUrl && !isImmersive ? <AudioBar hymn={hymn} link={hymn.audioUrl} /> : null}
    >
      {listPosition && !isImmersive && (
        <SectionHeading
          title={`${listPosition.listName} · ${t('common.position', { index: listPosition.entryIndex + 1, total: listPosition.entryCount })}`}
        />
      )}
      <EmbeddedVideoLayout hymnId={params.id}>
        {hymn ? (
          <ReaderScroll key={hymn.id} hymn={hymn} reader={reader} />
        ) : (
          <MissingHymnState reader={reader} />
        )}
        {(hymn || listPosition) && (
          <PageButtons
            pageKey={params.id}
            previousLabel={t('reader.previous')}
            nextLabel={t('reader.next')}
            onPrevious={showPrevious}
            onNext={showNext}
          >
            {isImmersive && (
              <IconButton
                icon="minimize-2"
                color="textMuted"
                label={t('reader.leaveImmersive')}
                onPress={() => setIsImmersive(false)}
                style={{ backgroundColor: colors.band }}
              />
            )}
          </PageButtons>
        )}
      </EmbeddedVideoLayout>
    </Screen>
  );
}
