export const lightColors = {
  primary: '#087775',
  onPrimary: '#FFFFFF',
  /** For shapes only: its contrast is too low for text. */
  accent: '#0A9F9D',
  primaryTint: '#E4F1EF',
  /** The background of an appointment stack. */
  primaryTintStrong: '#D3E9E6',
  /** The Sign-in header, the lock screen and the logo. */
  brand: '#087775',
  onBrand: '#FFFFFF',
  background: '#EEF4F5',
  card: '#FFFFFF',
  text: '#2B2B2B',
  textSecondary: '#5B6770',
  divider: '#DDE5E7',
  inputBorder: '#82909A',
  danger: '#B42318',
  onDanger: '#FFFFFF',
  dangerTint: '#FDECEA',
  warning: '#8A5300',
  warningTint: '#FFF3DC',
  success: '#1B6E3C',
  successTint: '#E5F4EA',
  backdrop: 'rgba(12, 28, 30, 0.5)',
};

export type Colors = typeof lightColors;

export type ColorName = keyof Colors;

export const darkColors: Colors = {
  primary: '#5CD0CB',
  onPrimary: '#04302F',
  accent: '#2BB8B5',
  primaryTint: '#1B3B3B',
  primaryTintStrong: '#1F4646',
  brand: '#075957',
  onBrand: '#FFFFFF',
  background: '#0E1718',
  card: '#1A2628',
  text: '#E8EFF0',
  textSecondary: '#A3B2B8',
  divider: '#2E3E41',
  inputBorder: '#708389',
  danger: '#FF9A90',
  onDanger: '#45100A',
  dangerTint: '#42211F',
  warning: '#F2C06B',
  warningTint: '#3C2F16',
  success: '#7FD6A0',
  successTint: '#1A3826',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<
  Tone,
  {foreground: ColorName; background: ColorName}
> = {
  neutral: {foreground: 'textSecondary', background: 'background'},
  primary: {foreground: 'primary', background: 'primaryTint'},
  success: {foreground: 'success', background: 'successTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
};
