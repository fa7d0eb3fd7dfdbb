import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SyncBanner } from '@/entities/sync-queue';
import { AppText, TabLayout, useTabContentStyle } from '@/shared/ui';
import type { RideTotals } from '../model/rideTotals';
import type { Preferences } from '../model/usePreferences';
import { LinkSections, type LinkSectionsProps } from './LinkSections';
import { PreferenceSections } from './PreferenceSections';
import { PremiumSection, type PremiumSectionProps } from './PremiumSection';
import { RiderCard } from './RiderCard';

export interface ProfileScreenProps extends LinkSectionsProps {
  createdAt: string;
  preferences: Preferences;
  totals: RideTotals;
  premium: PremiumSectionProps;
}

export function ProfileScreen({
  createdAt,
  preferences,
  totals,
  premium,
  ...linkProps
}: ProfileScreenProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useTabContentStyle();
  const [displayName, setDisplayName] = preferences.displayName;
  return (
    <TabLayout title={t('common.tabs.Profile')}>
      <ScrollView contentContainerStyle={contentStyle}>
        <View className="gap-2xl">
          <View className="gap-md">
            <SyncBanner {...linkProps.sync} />
            <RiderCard
              displayName={displayName}
              createdAt={createdAt}
              totals={totals}
              onRename={setDisplayName}
            />
            <PremiumSection {...premium} />
          </View>
          <PreferenceSections
            preferences={preferences}
            onOpenRemoteKeys={() => linkProps.onOpenPage('RemoteKeys')}
          />
          <LinkSections {...linkProps} />
          <AppText variant="metadata" color="secondary" className="text-center">
            {t('account.profile.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
      </ScrollView>
    </TabLayout>
  );
}
