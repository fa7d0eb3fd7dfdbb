import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, REDUCED_MAX_FONT_SCALE } from '../content/AppText';
import { IconButton } from '../controls/IconButton';

export interface AppBarProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** Icon buttons. */
  actions?: ReactNode;
}

export function AppBar({ title, subtitle, onBack, actions }: AppBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-appBar flex-row items-center px-xs">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      <View className="flex-1">
        <AppText
          role="heading"
          variant={subtitle === undefined ? 'appBar' : 'cardTitle'}
          numberOfLines={1}
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="metadata"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}
