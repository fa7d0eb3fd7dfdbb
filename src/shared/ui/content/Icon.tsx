import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { iconSizes, type ColorName } from '../../config';
import { useColors } from '../theme/ThemeScope';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 'md', color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  return <Glyph size={iconSizes[size]} color={colors[color]} style={{ flexShrink: 0 }} />;
}
