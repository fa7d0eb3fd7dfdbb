import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SampleRoadbook } from '@/features/preview-roadbook';
import { spacing } from '@/shared/config';
import { getErrorMessage } from '@/shared/i18n';
import { AppText, Banner, Button } from '@/shared/ui';
import { DesertScene } from './DesertScene';
import { LogoMark } from './LogoMark';

/** In a lower scene the sun would be behind the app name. */
const MIN_SCENE_HEIGHT_FRACTION = 0.55;
/** In a lower window the sample would cover the rider. */
const MIN_WINDOW_HEIGHT_WITH_SAMPLE = 740;

interface SignInScreenProps {
  isBusy: boolean;
  error: Error | null;
  onSignIn: () => void;
}

function Hero(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const hasSample = windowHeight >= MIN_WINDOW_HEIGHT_WITH_SAMPLE;
  return (
    <View
      className="grow justify-between px-2xl"
      style={{
        minHeight: windowHeight * MIN_SCENE_HEIGHT_FRACTION,
        paddingTop: insets.top + spacing.xl,
      }}
    >
      <View
        aria-hidden
        className={`absolute inset-x-0 top-0 ${hasSample ? 'bottom-0' : '-bottom-touch'}`}
      >
        <DesertScene />
      </View>
      <View className="flex-row items-center gap-md">
        <LogoMark />
        <AppText allowFontScaling={false} role="heading" variant="tabTitle">
          {t('account.appName')}
        </AppText>
      </View>
      {hasSample && <SampleRoadbook rowCount={1} rotationDeg={-3} />}
    </View>
  );
}

export function SignInScreen({ isBusy, error, onSignIn }: SignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <Hero />
        <View className="gap-sm px-2xl pb-sm pt-3xl">
          <AppText variant="tabTitle">{t('account.signIn.headline')}</AppText>
          {!error && <AppText color="secondary">{t('account.signIn.summary')}</AppText>}
        </View>
      </ScrollView>
      <View className="gap-md px-2xl py-lg">
        {error && (
          <Banner
            tone="danger"
            icon={CircleAlert}
            title={t('account.signIn.failedTitle')}
            message={getErrorMessage(error)}
          />
        )}
        <Button
          label={t(error ? 'common.retry' : 'account.signIn.button')}
          isBusy={isBusy}
          onPress={onSignIn}
        />
        {!error && (
          <AppText variant="metadata" color="secondary" className="text-center">
            {t('account.signIn.hint')}
          </AppText>
        )}
      </View>
    </View>
  );
}
