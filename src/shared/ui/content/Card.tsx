import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { shadows } from '../../config';

interface CardProps {
  children: ReactNode;
  className?: string;
  onPress?: () => void;
}

export function Card({ children, className = '', onPress }: CardProps): ReactElement {
  const cardClasses = `overflow-hidden rounded-card border border-divider bg-surface ${className}`;
  const style = { boxShadow: shadows.card };
  if (!onPress)
    return (
      <View className={cardClasses} style={style}>
        {children}
      </View>
    );
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${cardClasses} active:opacity-80`}
      style={style}
    >
      {children}
    </Pressable>
  );
}
