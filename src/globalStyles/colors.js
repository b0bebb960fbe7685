import { Appearance } from 'react-native';

const LIGHT = {
  accent: '#c4421a',
  accentTint: '#fdf0eb',
  onFill: '#ffffff',
  page: '#f7fafd',
  card: '#ffffff',
  zebra: '#f1f6fc',
  line: '#dbe5f1',
  text: '#24292f',
  secondary: '#59636e',
  info: '#1f5fae',
  infoTint: '#e7effa',
  warning: '#8a5a00',
  warningTint: '#fdf1d6',
  success: '#1b7a38',
  successTint: '#e3f4e8',
  danger: '#c1272d',
  dangerTint: '#fde9e9',
  mapZone: '#1b7a3822',
  ratings: ['#a5311a', '#e58a62', '#c9d3df', '#6fa3dd', '#1f5fae'],
};

const DARK = {
  accent: '#ff9470',
  accentTint: '#3a2219',
  onFill: '#14181d',
  page: '#11161c',
  card: '#1a212a',
  zebra: '#202935',
  line: '#334050',
  text: '#e9eef4',
  secondary: '#a5b1bf',
  info: '#8dbbf7',
  infoTint: '#1c2f49',
  warning: '#ecc062',
  warningTint: '#3a2e12',
  success: '#74d092',
  successTint: '#17331f',
  danger: '#ff9296',
  dangerTint: '#411d20',
  mapZone: '#74d09222',
  ratings: ['#ff9470', '#b06a4e', '#66758a', '#4f7fbb', '#8dbbf7'],
};

/** Read once at launch, which lets every style sheet stay static. */
export const IS_DARK = Appearance.getColorScheme() === 'dark';

export const COLORS = IS_DARK ? DARK : LIGHT;

/** What a colour means, with the ground that it is legible on. */
export const TONES = {
  neutral: { color: COLORS.secondary, tint: COLORS.zebra },
  accent: { color: COLORS.accent, tint: COLORS.accentTint },
  info: { color: COLORS.info, tint: COLORS.infoTint },
  warning: { color: COLORS.warning, tint: COLORS.warningTint },
  success: { color: COLORS.success, tint: COLORS.successTint },
  danger: { color: COLORS.danger, tint: COLORS.dangerTint },
};

export const VISIT_TONES = { new: 'info', pending: 'warning', submitted: 'success' };
