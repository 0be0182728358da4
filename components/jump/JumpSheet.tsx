import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { LiveText } from '@/components/ui/LiveText';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_HYMN_NUMBER } from '@/domain/hymn';
import { createDigitActions, useKeyActions } from '@/hooks/app/use-key-actions';
import { useOpenHymn } from '@/hooks/app/use-open-hymn';
import { useNumberPad } from '@/hooks/search/use-number-pad';
import { layout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/tokens';
import { NumberPad } from './NumberPad';
import { RecentHymns } from './RecentHymns';

export function appendDigit(digits: string, digit: string): string {
  const number = Number(digits + digit);
  return number >= 1 && number <= MAX_HYMN_NUMBER ? String(number) : digits;
}

interface JumpSheetProps {
  digits: string;
  /** Null closes the sheet. */
  onChange(digits: string | null): void;
}

export function JumpSheet({ digits, onChange }: JumpSheetProps) {
  const { t } = useTranslation();
  const openHymn = useOpenHymn();
  const pad = useNumberPad(digits);
  const isShortWindow = useWindowDimensions().height < sizes.shortBreakpoint;
  const [isChoosingSongbook, setIsChoosingSongbook] = useState(false);

  function jumpToHymn(id: string) {
    onChange(null);
    openHymn({ id });
  }
  async function submitNumber() {
    const hymn = await pad.findHymn();
    if (hymn) jumpToHymn(hymn.id);
  }
  function describeNumber(): string {
    if (digits === '') return t('jump.prompt');
    return pad.isMissing
      ? t('jump.missing', { number: digits })
      : (pad.previewedHymn?.title ?? ' ');
  }
  const typeDigit = (digit: string) => onChange(appendDigit(digits, digit));
  const deleteDigit = () => onChange(digits.slice(0, -1));
  useKeyActions(
    {
      ...createDigitActions(typeDigit),
      Backspace: deleteDigit,
      Enter: digits ? submitNumber : undefined,
    },
    'dialog'
  );

  const songbookOptions = pad.songbooks.map(({ id, name, abbr }) => (
    <OptionRow
      key={id}
      role="radio"
      label={name}
      detail={abbr}
      isChecked={id === pad.songbook?.id}
      onPress={() => {
        pad.selectSongbook(id);
        setIsChoosingSongbook(false);
      }}
    />
  ));

  return (
    <Sheet title={t('jump.title')} onClose={() => onChange(null)}>
      {isChoosingSongbook ? (
        songbookOptions
      ) : (
        <View style={isShortWindow && layout.row}>
          <View style={isShortWindow && layout.fill}>
            <RecentHymns onSelect={jumpToHymn} />
            <View style={styles.display}>
              {pad.songbook && (
                <Chip
                  testID="jump-songbook"
                  label={pad.songbook.name}
                  trailingIcon="chevron-down"
                  onPress={() => setIsChoosingSongbook(true)}
                />
              )}
              <AppText variant="display" color={digits ? 'text' : 'textMuted'}>
                {pad.songbook?.abbr} {digits || '…'}
              </AppText>
              <LiveText
                testID="jump-preview"
                numberOfLines={1}
                color={pad.isMissing ? 'danger' : 'accentText'}
                style={layout.centeredText}
              >
                {describeNumber()}
              </LiveText>
            </View>
          </View>
          <NumberPad
            isCompact={isShortWindow}
            canSubmit={digits !== '' && !pad.isMissing}
            onDigit={typeDigit}
            onDelete={deleteDigit}
            onSubmit={submitNumber}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
