import type { Tone } from '../../theme';

// Written out, because Tailwind finds classes by reading the source.
export const tints: Record<Tone, string> = {
  soft: 'border-line bg-input',
  primary: 'border-primary/20 bg-primary/10',
  success: 'border-success/20 bg-success/10',
  danger: 'border-danger/20 bg-danger/10',
  gold: 'border-gold-fill/30 bg-gold-fill/10',
  save: 'border-save/20 bg-save/10',
  spend: 'border-spend/20 bg-spend/10',
  share: 'border-share/20 bg-share/10',
};
