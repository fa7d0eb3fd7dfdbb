import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../content/AppText';
import { IconButton } from '../controls/IconButton';

export interface AppBarProps {
  title: string;
  onBack: () => void;
  /** Icon buttons. */
  actions?: ReactNode;
}

export function AppBar({ title, onBack, actions }: AppBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-appBar flex-row items-center px-xs">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      <AppText role="heading" variant="appBar" numberOfLines={1} className="flex-1 pr-sm">
        {title}
      </AppText>
      {actions}
    </View>
  );
}
