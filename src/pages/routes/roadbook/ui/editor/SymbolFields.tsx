import { MAX_NOTE_ICON_COUNT } from '@dustbook/core/limits';
import { SYMBOL_NAMES, drawSymbol, type SymbolName } from '@dustbook/core/symbols';
import type { ReactElement, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
// Inside a sheet on Android, only this ScrollView receives the horizontal gesture.
import { ScrollView } from 'react-native-gesture-handler';
import { DrawingView } from '@/entities/roadbook';
import { iconSizes, sizes } from '@/shared/config';
import { AppText, useToast } from '@/shared/ui';
import type { NoteFormValues } from '../../model/noteForm';

/** Indexed by danger level. */
const DANGER_SYMBOLS: (SymbolName | null)[] = [null, 'danger_1', 'danger_2', 'danger_3'];
const LANDMARK_SYMBOLS = SYMBOL_NAMES.filter((name) => !DANGER_SYMBOLS.includes(name));
const FIRST_LINE_LENGTH = Math.ceil(LANDMARK_SYMBOLS.length / 2);
const SYMBOL_LINES = [
  LANDMARK_SYMBOLS.slice(0, FIRST_LINE_LENGTH),
  LANDMARK_SYMBOLS.slice(FIRST_LINE_LENGTH),
];

interface ChoiceTileProps {
  role: 'radio' | 'checkbox';
  label: string;
  isChecked: boolean;
  className: string;
  onPress: () => void;
  children: ReactNode;
}

function ChoiceTile({
  role,
  label,
  isChecked,
  className,
  onPress,
  children,
}: ChoiceTileProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      className={`items-center justify-center rounded-control border-2 active:opacity-60 ${isChecked ? 'border-accent bg-accentTint' : 'border-divider bg-surface'} ${className}`}
    >
      {children}
    </Pressable>
  );
}

export function SymbolFields({ control }: { control: Control<NoteFormValues> }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { field: dangerField } = useController({ control, name: 'dangerLevel' });
  const { field: iconsField } = useController({ control, name: 'icons' });
  const icons = iconsField.value;

  function toggleIcon(name: SymbolName): void {
    if (icons.includes(name)) iconsField.onChange(icons.filter((icon) => icon !== name));
    else if (icons.length < MAX_NOTE_ICON_COUNT) iconsField.onChange([...icons, name]);
    else toast.showMessage(t('roadbook.editor.symbolLimit', { maxCount: MAX_NOTE_ICON_COUNT }));
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('roadbook.editor.danger')} className="flex-row gap-sm">
        {DANGER_SYMBOLS.map((name, dangerLevel) => (
          <ChoiceTile
            key={dangerLevel}
            role="radio"
            label={name ? t(`roadbook.symbols.${name}`) : t('roadbook.editor.noDanger')}
            isChecked={dangerLevel === dangerField.value}
            className="min-h-touch grow px-sm"
            onPress={() => dangerField.onChange(dangerLevel)}
          >
            {name ? (
              <DrawingView drawing={drawSymbol(name)} size={iconSizes.lg} />
            ) : (
              <AppText variant="label">{t('roadbook.editor.noDanger')}</AppText>
            )}
          </ChoiceTile>
        ))}
      </View>
      <View role="group" aria-label={t('roadbook.editor.symbols')} className="-mx-lg">
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View className="gap-sm px-lg">
            {SYMBOL_LINES.map((names) => (
              <View key={names[0]} className="flex-row gap-sm">
                {names.map((name) => (
                  <ChoiceTile
                    key={name}
                    role="checkbox"
                    label={t(`roadbook.symbols.${name}`)}
                    isChecked={icons.includes(name)}
                    className="min-h-ridingTouch min-w-preview gap-2xs p-xs"
                    onPress={() => toggleIcon(name)}
                  >
                    <DrawingView drawing={drawSymbol(name)} size={sizes.chip} />
                    <AppText variant="tabLabel">{t(`roadbook.symbols.${name}`)}</AppText>
                  </ChoiceTile>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
    </>
  );
}
