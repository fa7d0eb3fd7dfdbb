import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';

/** A card of rows with dividers between them. */
export function ListSection({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-sm">
      {title !== undefined && (
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
      )}
      <Card>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <View className="mx-lg h-hairline bg-divider" />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}
