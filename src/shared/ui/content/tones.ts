import type { ColorName } from '../../config';

export type Tone = 'neutral' | 'strong' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_STYLES: Record<Tone, { backgroundClass: string; color: ColorName }> = {
  neutral: { backgroundClass: 'bg-muted', color: 'text' },
  strong: { backgroundClass: 'bg-text', color: 'background' },
  accent: { backgroundClass: 'bg-accentTint', color: 'onAccentTint' },
  success: { backgroundClass: 'bg-successTint', color: 'success' },
  warning: { backgroundClass: 'bg-warningTint', color: 'warning' },
  danger: { backgroundClass: 'bg-dangerTint', color: 'danger' },
};
