import { Platform } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 };

export const fontSizes = {
  caption: 12,
  small: 14,
  body: 16,
  large: 18,
  heading: 20,
  title: 24,
  display: 32,
};

export const radii = { field: 10, card: 12, sheet: 20, pill: 999 };

export const durations = { short: 150, long: 300 };

export const sizes = {
  touchTarget: 48,
  headerHeight: 56,
  rowHeight: 56,
  wideBreakpoint: 900,
  shortBreakpoint: 460,
  listPaneWidth: 400,
  contentMaxWidth: 720,
  dialogMaxWidth: 460,
};

/** Limits system text scaling in the header and the tab bar, whose width is fixed. */
export const CHROME_MAX_FONT_SCALE = 1.4;

export const FLOATING_SHADOW = '0 2px 10px rgba(0, 0, 0, 0.25)';

export const LYRICS_LINE_HEIGHT = 1.6;

export const SERIF_FONT_NAME = 'NotoSerif';

export const fontFamilies = {
  serif: Platform.select({ web: `${SERIF_FONT_NAME}, serif`, default: SERIF_FONT_NAME }),
  sans: Platform.select({ web: 'system-ui, sans-serif', default: undefined }),
};
