import {Platform} from 'react-native';

const SHARED_COLORS = {
  primary: '#C8452A',
  onPrimary: '#FFFFFF',
  headerOverlay: 'rgba(0, 0, 0, 0.22)',
  cameraBackground: '#171312',
  cameraScrim: 'rgba(0, 0, 0, 0.65)',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  header: '#C8452A',
  accent: '#A8361E',
  accentContainer: '#FCE9E3',
  chartSecondary: '#EBB3A9',
  chartHighlight: '#F2A65A',
  background: '#F7F4F2',
  surface: '#FFFFFF',
  text: '#241C1A',
  textSecondary: '#6B605C',
  divider: '#ECE6E3',
  outline: '#91857F',
  success: '#1B7044',
  successContainer: '#E2F4E9',
  warning: '#855400',
  warningContainer: '#FFF1D6',
  error: '#B3202E',
  errorContainer: '#FDE7E9',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  header: '#5A2416',
  accent: '#FF9478',
  accentContainer: '#42271F',
  chartSecondary: '#7A4335',
  chartHighlight: '#F2A65A',
  background: '#171312',
  surface: '#262020',
  text: '#F6EFEC',
  textSecondary: '#B8ABA6',
  divider: '#3A3230',
  outline: '#857873',
  success: '#7BD9A2',
  successContainer: '#173526',
  warning: '#F5C469',
  warningContainer: '#3D2E0F',
  error: '#FF9AA2',
  errorContainer: '#451C21',
};

/** A tone names a foreground colour, its container colour and its status icon. */
export const TONES = {
  accent: {color: 'accent', container: 'accentContainer', icon: 'info'},
  success: {
    color: 'success',
    container: 'successContainer',
    icon: 'check-circle',
  },
  warning: {color: 'warning', container: 'warningContainer', icon: 'warning'},
  error: {color: 'error', container: 'errorContainer', icon: 'error'},
  neutral: {color: 'textSecondary', container: 'divider', icon: 'info'},
};

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const RADIUS = {card: 16, button: 14, field: 12, pill: 999};

export const SIZES = {
  touchTarget: 48,
  control: 52,
  row: 68,
  contentMaxWidth: 600,
};

const MONOSPACE_FONT = Platform.select({ios: 'Menlo', default: 'monospace'});

export const TYPOGRAPHY = {
  hero: {fontSize: 60, lineHeight: 68, fontWeight: '700'},
  figure: {fontSize: 28, lineHeight: 34, fontWeight: '600'},
  title: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  subtitle: {fontSize: 19, lineHeight: 24, fontWeight: '500'},
  button: {fontSize: 17, lineHeight: 22, fontWeight: '700'},
  bodyStrong: {fontSize: 17, lineHeight: 22, fontWeight: '500'},
  body: {fontSize: 17, lineHeight: 24, fontWeight: '400'},
  secondaryStrong: {fontSize: 15, lineHeight: 20, fontWeight: '500'},
  secondary: {fontSize: 15, lineHeight: 20, fontWeight: '400'},
  label: {fontSize: 13, lineHeight: 17, fontWeight: '500'},
  password: {fontSize: 19, lineHeight: 26, fontFamily: MONOSPACE_FONT},
  code: {fontSize: 14, lineHeight: 20, fontFamily: MONOSPACE_FONT},
};

/** The product of the app's text size and the system's never exceeds this. */
export const MAX_TEXT_SCALE = 2;

export const QR_BACKGROUND_COLOR = '#FFFFFF';

/** Index 0 is the default; a `colorPreset` of 1 to 5 is Premium. Two colours make a gradient. */
export const QR_PRESETS = [
  {name: 'ink', colors: ['#241C1A']},
  {name: 'brick', colors: ['#B23A1E']},
  {name: 'navy', colors: ['#123C69']},
  {name: 'forest', colors: ['#1D5C3A']},
  {name: 'sunset', colors: ['#B23A1E', '#7A1F5C']},
  {name: 'ocean', colors: ['#0B6470', '#3B2E8C']},
];
