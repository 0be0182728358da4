const light = {
  isDark: false,
  page: '#ffffff',
  grouped: '#f2f2f7',
  card: '#ffffff',
  /** Fill of section headings and tags. */
  band: '#f2f2f7',
  /** Fill of chips, keys and secondary buttons. It is translucent, to suit any surface. */
  control: 'rgba(60, 60, 80, 0.08)',
  text: '#1a1a1a',
  textMuted: '#666666',
  /** The faintest text that keeps a contrast of 4.5 on `page`. */
  textDimmed: '#767676',
  border: '#dcdce1',
  fieldBorder: '#8a8a8f',
  accent: '#b09a6d',
  onAccent: '#121212',
  accentText: '#7a6534',
  accentTint: '#f6f3ec',
  highlight: '#ecdfbf',
  danger: '#b3261e',
  onDanger: '#ffffff',
  dangerTint: '#fcebea',
  success: '#1e6b34',
  successTint: '#e6f4ea',
  chrome: '#1a1a1a',
  chromeBorder: '#2e2e2e',
  /** Translucent, because it crosses both the chrome and the page. */
  paneDivider: 'rgba(128, 128, 128, 0.3)',
  onChrome: '#ffffff',
  onChromeMuted: '#b8b8b8',
  accentOnChrome: '#c9b486',
  toast: '#333333',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

export type Palette = typeof light;

const paper: Palette = {
  ...light,
  page: '#f6f3ec',
  grouped: '#efeadf',
  card: '#fbf9f4',
  band: '#ebe5d7',
  control: 'rgba(110, 90, 40, 0.11)',
  textMuted: '#5f5a50',
  textDimmed: '#736e63',
  border: '#dad3c3',
  fieldBorder: '#857e6e',
  accentText: '#735f30',
  accentTint: '#efe8d6',
  highlight: '#e4d4ab',
};

const dark: Palette = {
  ...light,
  isDark: true,
  page: '#121212',
  grouped: '#121212',
  card: '#222222',
  band: '#222222',
  control: 'rgba(255, 255, 255, 0.1)',
  text: '#e8e8e8',
  textMuted: '#b8b8b8',
  textDimmed: '#808080',
  border: '#363636',
  fieldBorder: '#7c7c7c',
  accentText: '#c9b486',
  accentTint: '#2b271e',
  highlight: '#56492a',
  danger: '#ff9b93',
  onDanger: '#121212',
  dangerTint: '#3b201e',
  success: '#8fd6a2',
  successTint: '#1a3021',
  toast: '#3a3a3a',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const palettes = { light, paper, dark };

export type ColorName = Exclude<keyof Palette, 'isDark'>;
