import { useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { sizes } from '../../config';
import { AppText } from '../content/AppText';
import type { ChoiceProps } from './choice';

/** The width that stays visible to the left of the selected chip. */
const SCROLL_MARGIN = sizes.secondaryAction;

/** Extends over the gutter of its parent, so that the chips scroll to the screen edge. */
export function FilterChips<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsByValue = useRef(new Map<Value, number>());

  function scrollToChip(value: Value, { animated }: { animated: boolean }): void {
    const offset = offsetsByValue.current.get(value) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN), animated });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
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
            onLayout={({ nativeEvent }) => {
              offsetsByValue.current.set(value, nativeEvent.layout.x);
              if (isSelected) scrollToChip(value, { animated: false });
            }}
            onPress={() => {
              scrollToChip(value, { animated: true });
              onSelect(value);
            }}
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
