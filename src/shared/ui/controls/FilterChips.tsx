import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { AppText } from '../content/AppText';
import type { ChoiceProps } from './choice';

/** Extends over the gutter of its parent, so that the chips scroll to the screen edge. */
export function FilterChips<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-lg grow-0"
      contentContainerClassName="gap-sm px-lg"
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            className="min-h-touch justify-center active:opacity-70"
          >
            <View
              className={`min-h-chip justify-center rounded-pill border px-lg ${isSelected ? 'border-text bg-text' : 'border-border bg-surface'}`}
            >
              <AppText variant="label" color={isSelected ? 'background' : 'text'}>
                {label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
