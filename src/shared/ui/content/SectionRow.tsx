import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface SectionRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a card that looks like a `ListSection`, for a list that recycles its rows. */
export function SectionRow({ index, rowCount, children }: SectionRowProps): ReactElement {
  const topClasses = index === 0 ? 'rounded-t-card border-t' : '';
  const bottomClasses = index === rowCount - 1 ? 'rounded-b-card border-b' : '';
  return (
    <View className={`border-x border-divider bg-surface ${topClasses} ${bottomClasses}`}>
      {index > 0 && <View className="mx-lg h-hairline bg-divider" />}
      {children}
    </View>
  );
}
