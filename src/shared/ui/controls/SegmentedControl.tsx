import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, REDUCED_MAX_FONT_SCALE } from '../content/AppText';
import type { ChoiceProps } from './choice';

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value> & { label: string }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-muted">
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            className="min-h-touch flex-auto p-xs active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-small border px-xs ${isSelected ? 'border-border bg-raised' : 'border-muted bg-muted'}`}
            >
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'text' : 'secondary'}
                maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
