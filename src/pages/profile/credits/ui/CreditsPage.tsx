import { useMutation } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import type { PageProps } from '@/shared/navigation';
import { CreditsScreen } from './CreditsScreen';

export function CreditsPage({ navigation }: PageProps<'Credits'>): ReactElement {
  const { mutate: openUrl } = useMutation({ mutationFn: (url: string) => openBrowserAsync(url) });
  return <CreditsScreen onOpenUrl={openUrl} onBack={navigation.goBack} />;
}
