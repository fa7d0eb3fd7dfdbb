import { MAX_NAME_LENGTH } from '@dustbook/core/limits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon, IconButton, Spinner, useInputAppearance } from '@/shared/ui';

interface SearchFieldProps {
  text: string;
  isBusy: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ text, isBusy, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const appearance = useInputAppearance();
  return (
    <View className="flex-row items-center gap-sm rounded-pill border border-border bg-surface pl-lg pr-xs">
      <View className="w-2xl items-center">
        {isBusy ? <Spinner color="secondary" /> : <Icon icon={Search} color="secondary" />}
      </View>
      <TextInput
        role="searchbox"
        aria-label={t('explore.list.search')}
        placeholder={t('explore.list.search')}
        {...appearance}
        value={text}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChangeText}
        className="min-h-button min-w-0 flex-1 font-regular text-body text-text"
      />
      {text !== '' && (
        <IconButton
          icon={X}
          label={t('explore.list.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
