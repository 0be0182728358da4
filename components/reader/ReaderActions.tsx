import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AddToSetlist } from '@/components/setlists/AddToSetlist';
import { TextSettings } from '@/components/settings/TextSettings';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useAdminSession } from '@/contexts/AdminSessionContext';
import { useImmersiveState } from '@/contexts/ImmersiveContext';
import { formatHymnForSharing } from '@/domain/hymn';
import { useShareText } from '@/hooks/app/use-share-text';
import type { ReaderParams } from '@/services/hymns/hymn-sequence';
import type { HymnDetail } from '@/services/hymns/read-hymn';
import { layout } from '@/theme/layout';
import { PinButton } from './PinButton';

/** The window widths from which the header has room for an action that the menu also offers. */
const MIN_WIDTHS = { immersive: 375, share: 600 };

export function ReaderActions({ hymn, params }: { hymn: HymnDetail; params: ReaderParams }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { session } = useAdminSession();
  const [, setIsImmersive] = useImmersiveState();
  const shareText = useShareText();
  const [panel, setPanel] = useState<'text' | 'menu' | 'addToList' | null>(null);

  const immersiveAction = {
    icon: 'maximize-2',
    label: t('reader.immersive'),
    onPress: () => setIsImmersive(true),
  } as const;
  const shareAction = {
    icon: 'share',
    label: t('common.share'),
    // iOS cannot present the share sheet over a modal that is closing, so the menu closes after.
    onPress: () => shareText(formatHymnForSharing(hymn)).then(() => setPanel(null)),
  } as const;

  function openScreen(pathname: '/present/[id]' | '/admin/hymn/[id]') {
    setPanel(null);
    router.push({ pathname, params });
  }

  return (
    <>
      <Touchable
        testID="reader-text"
        label={t('reader.text')}
        onPress={() => setPanel('text')}
        style={layout.roundButton}
      >
        <AppText aria-hidden variant="serifHeading" color="onChrome" allowFontScaling={false}>
          Aa
        </AppText>
      </Touchable>
      {width / fontScale >= MIN_WIDTHS.immersive && (
        <IconButton color="onChrome" {...immersiveAction} />
      )}
      {width / fontScale >= MIN_WIDTHS.share && <IconButton color="onChrome" {...shareAction} />}
      <PinButton hymnId={hymn.id} />
      <IconButton
        testID="reader-menu"
        icon="more-vertical"
        color="onChrome"
        label={t('reader.menu')}
        onPress={() => setPanel('menu')}
      />
      {panel && (
        <Sheet
          title={t(`reader.${panel}`)}
          isTall={panel === 'addToList'}
          onClose={() => setPanel(null)}
        >
          {panel === 'text' && <TextSettings />}
          {panel === 'addToList' && <AddToSetlist hymn={hymn} onDone={() => setPanel(null)} />}
          {panel === 'menu' && (
            <>
              <MenuRow {...shareAction} />
              <MenuRow
                icon="list"
                label={t('reader.addToList')}
                onPress={() => setPanel('addToList')}
              />
              <MenuRow {...immersiveAction} />
              <MenuRow
                icon="monitor"
                label={t('present.title')}
                onPress={() => openScreen('/present/[id]')}
              />
              {session && (
                <MenuRow
                  icon="edit-2"
                  label={t('editor.editTitle')}
                  onPress={() => openScreen('/admin/hymn/[id]')}
                />
              )}
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
