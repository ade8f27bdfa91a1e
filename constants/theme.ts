import { browserTextScale } from './browserTextScale';

/** `solid` carries white text; `text` is for words on `tint`. Each pair passes 4.5:1. */
export const tones = {
  info: { solid: '#2563EB', tint: '#DBEAFE', text: '#1D4ED8' },
  success: { solid: '#047857', tint: '#D1FAE5', text: '#047857' },
  warning: { solid: '#B45309', tint: '#FEF3C7', text: '#92400E' },
  error: { solid: '#DC2626', tint: '#FEE2E2', text: '#B91C1C' },
  neutral: { solid: '#4B5563', tint: '#F3F4F6', text: '#4B5563' },
  favourites: { solid: '#7C3AED', tint: '#EDE9FE', text: '#6D28D9' },
  orders: { solid: '#C2410C', tint: '#FFEDD5', text: '#C2410C' },
  branches: { solid: '#4F46E5', tint: '#E0E7FF', text: '#4338CA' },
} as const;
export type Tone = keyof typeof tones;

/** The header colour of each part of the app. */
export const areas = {
  home: tones.info,
  catalogue: tones.success,
  more: tones.success,
  favourites: tones.favourites,
  orders: tones.orders,
  basket: tones.orders,
  promotions: tones.warning,
  branches: tones.branches,
} as const;
export type Area = keyof typeof areas;

export const colors = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  quiet: '#F3F4F6',
  border: '#E5E7EB',
  controlBorder: '#D1D5DB',
  fieldBorder: '#8B93A1',
  pale: '#9CA3AF',
  textStrong: '#111827',
  text: '#1F2937',
  textSecondary: '#6B7280',
  textOnQuiet: '#4B5563',
  onSolid: '#FFFFFF',
  primary: tones.success.solid,
  price: tones.success.solid,
  link: tones.info.solid,
  error: tones.error.text,
  highlight: tones.warning.tint,
  headerAction: 'rgba(0, 0, 0, 0.2)',
  scrim: 'rgba(17, 24, 39, 0.5)',
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const textStyle = (size: number, line: number, fontFamily: string, color: string) => ({
  fontSize: size * browserTextScale,
  lineHeight: line * browserTextScale,
  fontFamily,
  color,
});

export const typography = {
  title: textStyle(28, 34, fonts.bold, colors.textStrong),
  heading: textStyle(20, 26, fonts.bold, colors.textStrong),
  section: textStyle(18, 24, fonts.bold, colors.text),
  body: textStyle(16, 22, fonts.regular, colors.text),
  label: textStyle(15, 20, fonts.semibold, colors.text),
  secondary: textStyle(14, 19, fonts.regular, colors.textSecondary),
  small: textStyle(13, 18, fonts.regular, colors.textSecondary),
  caption: textStyle(12, 16, fonts.regular, colors.textSecondary),
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 8, card: 12, dialog: 16, sheet: 24, round: 999 } as const;

export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.12)',
  floating: '0 4px 14px rgba(17, 24, 39, 0.28)',
} as const;

export const sizes = {
  /** The least width and height of anything that can be pressed. */
  target: 48,
  stepper: 144,
  /** The usual height of a product's row. */
  row: 88,
  /** Forms, sheets and single columns stop growing here. */
  readable: 640,
  rail: 88,
  pane: 350,
  /** Bottom padding that lets a tab's last row scroll clear of the floating basket. */
  floatingClearance: 88,
} as const;
