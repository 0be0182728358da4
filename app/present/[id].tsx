import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/app/Screen';
import { MissingHymnState } from '@/components/reader/MissingHymnState';
import { Presentation } from '@/components/reader/Presentation';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { formatHymnReference } from '@/domain/hymn';
import { useKeyActions } from '@/hooks/app/use-key-actions';
import { useHiddenSystemBars } from '@/hooks/reader/use-hidden-system-bars';
import { useReader } from '@/hooks/reader/use-reader';
import { useScreenWakeLock } from '@/hooks/reader/use-screen-wake-lock';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

export default function PresentScreen() {
  const { t } = useTranslation();
  const reader = useReader();
  const { params, query, listPosition } = reader;
  const [isSteppingBack, setIsSteppingBack] = useState(false);
  const returnToReader = () => router.dismissTo({ pathname: '/hymn/[id]', params });
  const hymn = query.data;
  useScreenWakeLock(true);
  useHiddenSystemBars(true);
  useKeyActions({ Escape: returnToReader });

  /** Only a list continues into the adjacent hymn. */
  function createHymnStep(showHymn: (() => void) | undefined, isBackward: boolean) {
    if (!listPosition || !showHymn) return undefined;
    return () => {
      setIsSteppingBack(isBackward);
      showHymn();
    };
  }

  const title = hymn
    ? `${formatHymnReference(hymn.songbookAbbr, hymn.number)} · ${hymn.title}`
    : (listPosition?.entry.title ?? t('present.title'));
  // A list's deleted hymn gets a slide, so that a clicker can step past it.
  const lyrics = hymn === null && listPosition ? t('lists.unavailable') : hymn?.lyrics;

  return (
    <Screen title={title} isHeaderHidden>
      <View style={[layout.listRow, { paddingRight: spacing.xs }]}>
        <AppText role="heading" color="textMuted" numberOfLines={1} style={layout.fill}>
          {title}
        </AppText>
        <IconButton icon="x" color="textMuted" label={t('common.close')} onPress={returnToReader} />
      </View>
      {lyrics ? (
        <Presentation
          key={`${hymn?.id} ${listPosition?.entryIndex}`}
          lyrics={lyrics}
          sungVerses={listPosition?.entry.verses ?? null}
          startsAtEnd={isSteppingBack}
          onPreviousHymn={createHymnStep(reader.showPrevious, true)}
          onNextHymn={createHymnStep(reader.showNext, false)}
        />
      ) : (
        <MissingHymnState reader={reader} />
      )}
    </Screen>
  );
}
