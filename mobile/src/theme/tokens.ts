import type { TextStyle } from 'react-native';

export const colors = {
  brand: '#4f46e5',
  page: '#f8fafc',
  card: '#ffffff',
  inset: '#f3f4f6',
  text: '#1f2937',
  muted: '#5b6472',
  onColor: '#ffffff',
  line: '#e5e7eb',
  fieldLine: '#d1d5db',
  scrim: 'rgba(0, 0, 0, 0.5)',
  danger: '#b91c1c',
} as const;

/** `bright` is for icons and bars, `text` for words, and `tint` for the ground behind either. */
export const accents = {
  indigo: { bright: '#6366f1', text: '#4338ca', tint: '#eef2ff' },
  blue: { bright: '#3b82f6', text: '#1d4ed8', tint: '#eff6ff' },
  green: { bright: '#10b981', text: '#047857', tint: '#ecfdf5' },
  amber: { bright: '#f59e0b', text: '#92400e', tint: '#fef3c7' },
  orange: { bright: '#f97316', text: '#c2410c', tint: '#fff7ed' },
  red: { bright: '#ef4444', text: '#b91c1c', tint: '#fef2f2' },
  violet: { bright: '#8b5cf6', text: '#6d28d9', tint: '#f5f3ff' },
  cyan: { bright: '#06b6d4', text: '#0e7490', tint: '#ecfeff' },
  grey: { bright: '#6b7280', text: '#374151', tint: '#f3f4f6' },
} as const;
export type Accent = keyof typeof accents;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const radius = { button: 8, card: 12, sheet: 20, round: 999 } as const;
export const shadow = {
  card: '0 2px 4px rgba(0, 0, 0, 0.1)',
  raised: '0 4px 8px rgba(0, 0, 0, 0.2)',
  dock: '0 -2px 12px rgba(0, 0, 0, 0.1)',
} as const;
export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 480;
export const DESK_WIDTH = 840;

export const typography = {
  display: { fontSize: 30, fontWeight: '700' },
  figure: { fontSize: 24, fontWeight: '700' },
  heading: { fontSize: 18, fontWeight: '700' },
  title: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  note: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 12, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
