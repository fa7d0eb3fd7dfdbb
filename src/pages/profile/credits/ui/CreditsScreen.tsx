import Blocks from 'lucide-react-native/icons/blocks';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, ListRow, ListSection, StackLayout } from '@/shared/ui';

const CREDITS = [
  { name: 'openStreetMap', icon: MapIcon, url: 'https://www.openstreetmap.org/copyright' },
  { name: 'googleMaps', icon: Globe, url: 'https://www.google.com/help/terms_maps/' },
  { name: 'openRally', icon: ScrollText, url: 'https://github.com/openrally/openrally' },
  { name: 'inter', icon: Type, url: 'https://github.com/rsms/inter' },
  { name: 'lucide', icon: Shapes, url: 'https://lucide.dev' },
  { name: 'expo', icon: Blocks, url: 'https://github.com/expo/expo' },
] as const;

export function CreditsScreen({
  onOpenUrl,
  onBack,
}: {
  onOpenUrl: (url: string) => void;
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout title={t('account.credits.title')} onBack={onBack}>
      <AppText color="secondary">{t('account.credits.summary')}</AppText>
      <ListSection>
        {CREDITS.map(({ name, icon, url }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.credits.entries.${name}.title`)}
            description={t(`account.credits.entries.${name}.description`)}
            trailing={<Icon icon={ExternalLink} color="secondary" />}
            onPress={() => onOpenUrl(url)}
          />
        ))}
      </ListSection>
    </StackLayout>
  );
}
