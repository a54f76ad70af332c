const BRAND_COLORS = {
  gradient: ['#7C3AED', '#5B21B6'],
  onGradient: '#FFFFFF',
  transparent: 'transparent',
};

export const PALETTES = {
  dark: {
    ...BRAND_COLORS,
    background: '#000000',
    surface: '#1A1A1A',
    card: '#242424',
    border: '#2A2A2A',
    divider: '#3A3A3A',
    outline: '#6D6D6D',
    text: '#FFFFFF',
    secondary: '#B0B0B0',
    fill: '#8B5CF6',
    onFill: '#000000',
    primary: '#A78BFA',
    success: '#10B981',
    warning: '#F59E0B',
    danger: '#F36F6F',
    info: '#609AF8',
    backdrop: 'rgba(0, 0, 0, 0.75)',
  },
  light: {
    ...BRAND_COLORS,
    background: '#FFFFFF',
    surface: '#F9FAFB',
    card: '#FFFFFF',
    border: '#E5E7EB',
    divider: '#E5E7EB',
    outline: '#8892A4',
    text: '#111827',
    secondary: '#6B7280',
    fill: '#7C3AED',
    onFill: '#FFFFFF',
    primary: '#7C3AED',
    success: '#0A7653',
    warning: '#905D06',
    danger: '#CA1111',
    info: '#0A5DE4',
    backdrop: 'rgba(17, 24, 39, 0.5)',
  },
};

export const SPACING = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 };

/** Gives a row with no background of its own room for its hover tint and focus ring. */
export const ROW_HIGHLIGHT = {
  marginHorizontal: -SPACING.sm,
  paddingHorizontal: SPACING.sm,
  borderRadius: RADIUS.control,
};

export const SIZES = {
  touchTarget: 44,
  button: 48,
  wideButton: 280,
  form: 480,
  content: 760,
  wideContent: 1200,
  sidebar: 232,
  wideBreakpoint: 900,
};

export const TYPOGRAPHY = {
  display: { fontSize: 48, lineHeight: 56, fontWeight: '800' },
  headline: { fontSize: 32, lineHeight: 38, fontWeight: '800' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};

export const MAX_FONT_SCALE = 2;

/** As in the phones' own text styles, large type grows less than body text. */
export const MAX_FONT_SCALE_BY_VARIANT = { display: 1.15, headline: 1.4, title: 1.5, heading: 1.8 };

/** For the bars that do not scroll, which would otherwise fill a small screen. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** Returns a `#RRGGBB` colour at 12% opacity. */
export function getTint(color) {
  return `${color}1F`;
}
