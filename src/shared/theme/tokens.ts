const heroContentColors = {
  onHero: '#FFFFFF',
  onHeroSecondary: '#E4F4EB',
  heroAccent: '#FFE07A',
  heroChartSecondary: '#8FDBB5',
  heroCell: 'rgba(255, 255, 255, 0.1)',
};

const lightColors = {
  ...heroContentColors,
  background: '#F3F5F6',
  surface: '#FFFFFF',
  field: '#F3F5F6',
  border: '#E3E8E6',
  track: '#E5E9E8',
  thumb: '#FFFFFF',
  inactive: '#C9D1CD',
  text: '#16201B',
  textSecondary: '#5A6660',
  placeholder: '#66726C',
  primary: '#0B7A4B',
  onPrimary: '#FFFFFF',
  primarySubtle: '#E5F4EC',
  hero: '#0A6A42',
  danger: '#C22E2E',
  onDanger: '#FFFFFF',
  dangerSubtle: '#FDEEEE',
  warning: '#855600',
  warningSubtle: '#FFF5DA',
  info: '#2F66C8',
  infoSubtle: '#E9F0FC',
  toast: '#222D28',
  onToast: '#FFFFFF',
  toastAction: '#8FDBB5',
  backdrop: 'rgba(8, 12, 10, 0.5)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Readonly<Record<ColorName, string>>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...heroContentColors,
  background: '#0E1311',
  surface: '#19201D',
  field: '#242D29',
  border: '#2B3531',
  track: '#242D29',
  thumb: '#3A4641',
  inactive: '#46534D',
  text: '#EDF2EF',
  textSecondary: '#A3AFA9',
  placeholder: '#8C9892',
  primary: '#52CF94',
  onPrimary: '#05281A',
  primarySubtle: '#16352A',
  hero: '#0D4F34',
  danger: '#FF8F8A',
  onDanger: '#3A0B09',
  dangerSubtle: '#3A1E1D',
  warning: '#F2C766',
  warningSubtle: '#372D12',
  info: '#8DB3F7',
  infoSubtle: '#1B2940',
  toast: '#3A4641',
  onToast: '#FFFFFF',
  toastAction: '#8FDBB5',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const palettes: Readonly<Record<ColorScheme, Colors>> = {
  light: lightColors,
  dark: darkColors,
};

/** Foreground and background pairs for badges, notices and icon tiles. */
export const tones = {
  primary: { foreground: 'primary', background: 'primarySubtle' },
  info: { foreground: 'info', background: 'infoSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  neutral: { foreground: 'textSecondary', background: 'field' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

/** Each weight is its own family. Setting `fontWeight` too would make Android use its system font. */
export const fontFamilies = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 44 },
  amountInput: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 44 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 21 },
  detailStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const radius = {
  badge: 6,
  field: 12,
  button: 16,
  card: 20,
  hero: 24,
  sheet: 28,
  pill: 999,
} as const;
export const sizes = {
  touchTarget: 44,
  field: 48,
  button: 54,
  tabBar: 56,
  inlineControl: 144,
} as const;
export const ANIMATION_DURATION_MS = 200;
/** Text follows the system's size setting up to 200%. */
export const MAX_FONT_SCALE = 2;
