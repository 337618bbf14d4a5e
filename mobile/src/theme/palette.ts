const light = {
  page: '#F5F1EB',
  card: '#FFFFFF',
  sheet: '#FFFFFF',
  line: 'rgba(0, 0, 0, 0.08)',
  input: 'rgba(0, 0, 0, 0.04)',
  field: 'rgba(255, 255, 255, 1)',
  scrim: 'rgba(0, 0, 0, 0.3)',
  ink: '#1C1917',
  soft: '#68615D',
  primary: '#975304',
  success: '#04704F',
  danger: '#BE1E1E',
  gold: '#8A5906',
  save: '#04704F',
  spend: '#1D5BBF',
  share: '#B3205F',
  'primary-fill': '#B36205',
  'danger-fill': '#DC2626',
  'gold-fill': '#F59E0B',
  'on-gold': '#1C1917',
  white: '#FFFFFF',
};

export type Palette = typeof light;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  ...light,
  page: '#0A0A0F',
  card: '#141418',
  sheet: '#13131A',
  line: 'rgba(255, 255, 255, 0.08)',
  input: 'rgba(255, 255, 255, 0.05)',
  field: 'rgba(255, 255, 255, 0.05)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  ink: '#F5F5F5',
  soft: '#9A9AA3',
  primary: '#8688F5',
  success: '#34C759',
  danger: '#FF5A50',
  gold: '#F59E0B',
  save: '#34C759',
  spend: '#5AA9FF',
  share: '#F877B0',
  'primary-fill': '#5B5EEF',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** The colours that come with a tint. `soft` is the neutral one. */
export const tones = ['soft', 'primary', 'success', 'danger', 'gold', 'save', 'spend', 'share'] as const;
export type Tone = (typeof tones)[number];
export type TextTone = Tone | 'ink' | 'white' | 'on-gold';

/** Each `name` is a key under `common.colours`. */
export const childColours = [
  { name: 'coral', hex: '#f2765c' },
  { name: 'teal', hex: '#2bb5ad' },
  { name: 'violet', hex: '#7c5cd6' },
  { name: 'sunflower', hex: '#f5b82e' },
  { name: 'blue', hex: '#2f6fd6' },
  { name: 'pink', hex: '#f288b8' },
  { name: 'green', hex: '#6dbb55' },
  { name: 'berry', hex: '#b8336a' },
] as const;
