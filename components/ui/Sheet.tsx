import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '@/contexts/ThemeContext';
import { useIsWideWindow } from '@/hooks/app/use-is-wide-window';
import { layout } from '@/theme/layout';
import type { Palette } from '@/theme/palettes';
import { durations, radii, spacing } from '@/theme/tokens';
import { Dialog, type DialogProps } from './Dialog';
import { Overlay, OverlayHeader } from './Overlay';

const TALL_SNAP_POINTS = ['100%'];
const ANIMATION = { duration: durations.long };

/** A bottom sheet on a phone and a dialog in a wide window, open for as long as it is mounted. */
export function Sheet(props: Omit<DialogProps, 'actions'>) {
  const { title, isTall, onClose, children } = props;
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isWideWindow = useIsWideWindow();
  if (isWideWindow) return <Dialog {...props} />;

  const safePadding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom + (isTall ? 0 : spacing.lg),
  };
  const header = <OverlayHeader title={title} onClose={onClose} />;
  return (
    <Overlay title={title} onClose={onClose}>
      <BottomSheet
        key={isTall ? 'tall' : 'fitted'}
        // The library's defaults make the sheet one unlabelled slider, which hides its content.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        // An attached sheet sits in a clipping box, which a browser scrolls to reveal the focus.
        detached
        enablePanDownToClose
        enableOverDrag={false}
        enableContentPanningGesture={false}
        enableDynamicSizing={!isTall}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        topInset={insets.top + spacing.lg}
        animationConfigs={ANIMATION}
        onClose={onClose}
        style={styles.sheet}
      >
        {isTall ? (
          <View style={[layout.fill, safePadding]}>
            {header}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={safePadding}
          >
            {header}
            {children}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Overlay>
  );
}

function SheetHandle() {
  const styles = useStyles(createStyles);
  return <View style={styles.handle} />;
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    sheet: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.card,
    },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: spacing.xs,
      marginVertical: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.fieldBorder,
    },
  });
