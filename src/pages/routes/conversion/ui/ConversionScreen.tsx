import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoadbookExcerpt } from '@/entities/roadbook';
import { RouteCard } from '@/entities/route';
import { SyncBanner, type SyncBannerProps } from '@/entities/sync-queue';
import type { Route, RouteSummary } from '@/shared/api';
import { ActionBar, AppText, Banner, StackLayout } from '@/shared/ui';
import { getConversionState, type ConversionState } from '../model/conversionState';
import { ConversionSteps } from './ConversionSteps';

interface ConversionScreenProps {
  route: RouteSummary;
  /** Null until the record has loaded. */
  roadbook: Route | null;
  sync: SyncBannerProps;
  onBack: () => void;
  onRetry: () => void;
  onOpenRoadbook: () => void;
}

function ConversionActions({
  state,
  onBack,
  onRetry,
  onOpenRoadbook,
}: ConversionScreenProps & { state: ConversionState }): ReactElement {
  const { t } = useTranslation();
  if (state === 'waiting' || state === 'working')
    return (
      <ActionBar
        primary={{ variant: 'outlined', label: t('routes.conversion.leave'), onPress: onBack }}
      />
    );
  const primary =
    state === 'failed'
      ? { label: t('common.retry'), onPress: onRetry }
      : { label: t('routes.conversion.openRoadbook'), onPress: onOpenRoadbook };
  return (
    <ActionBar
      secondary={{ label: t('routes.conversion.viewRoute'), onPress: onBack }}
      primary={primary}
    />
  );
}

export function ConversionScreen(props: ConversionScreenProps): ReactElement {
  const { t } = useTranslation();
  const { route, roadbook, sync } = props;
  const state = getConversionState(route, sync.status);
  const failureKey = route.version === 0 ? 'firstFailureMessage' : 'laterFailureMessage';
  return (
    <StackLayout
      title={t('routes.conversion.title')}
      onBack={props.onBack}
      footer={<ConversionActions {...props} state={state} />}
    >
      <AppText role="heading" variant="tabTitle" aria-live="polite">
        {t(`routes.conversion.titles.${state}`)}
      </AppText>
      {state === 'failed' && (
        <Banner tone="danger" icon={CircleAlert} message={t(`routes.conversion.${failureKey}`)} />
      )}
      {state === 'waiting' && (
        <Banner icon={CloudOff} message={t('routes.conversion.waitingMessage')} />
      )}
      {(state === 'working' || state === 'failed') && <SyncBanner {...sync} />}
      <RouteCard hasLegend route={route} />
      {state === 'working' && <ConversionSteps currentStep={route.conversionStep ?? 'sending'} />}
      {state === 'ready' && roadbook?.version === route.version && (
        <RoadbookExcerpt {...roadbook} />
      )}
    </StackLayout>
  );
}
