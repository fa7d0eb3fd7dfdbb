import { BlurView } from 'expo-blur';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radii, shadows } from '../../config';
import { AppText, REDUCED_MAX_FONT_SCALE } from '../content/AppText';
import { Icon } from '../content/Icon';
import { useThemeScheme } from '../theme/ThemeScope';
import { useTabBarBottomOffset } from './TabLayout';

interface TabBarProps<Name> {
  tabs: readonly { name: Name; label: string; icon: LucideIcon }[];
  selectedName: string;
  onSelect: (name: Name) => void;
}

export function TabBar<Name extends string>({
  tabs,
  selectedName,
  onSelect,
}: TabBarProps<Name>): ReactElement {
  const scheme = useThemeScheme();
  const bottom = useTabBarBottomOffset();
  return (
    <View
      className="absolute inset-x-tabBarInset h-tabBar overflow-hidden rounded-pill"
      style={{ bottom, boxShadow: shadows.floating }}
    >
      <BlurView tint={scheme} style={[StyleSheet.absoluteFill, { borderRadius: radii.pill }]} />
      <View
        role="tablist"
        className="flex-1 flex-row rounded-pill border border-border bg-glass px-sm"
      >
        {tabs.map(({ name, label, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'accent' : 'secondary';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              className="flex-1 items-center justify-center gap-2xs active:opacity-60"
            >
              <Icon icon={icon} size="lg" color={color} />
              <AppText
                variant={isSelected ? 'badge' : 'tabLabel'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
              >
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
