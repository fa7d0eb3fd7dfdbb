import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteCard } from '@/entities/route';
import type { RouteSummary } from '@/shared/api';
import { ActionBar, AppText, EmptyState, StackLayout } from '@/shared/ui';
import { ConversionSteps } from './ConversionSteps';

interface ConversionScreenProps {
  route: RouteSummary;
  isSyncInterrupted: boolean;
  onBack: () => void;
  onRetry: () => void;
  onOpenRoadbook: () => void;
}

function ConversionActions({
  route,
  onBack,
  onRetry,
  onOpenRoadbook,
}: ConversionScreenProps): ReactElement {
  const { t } = useTranslation();
  if (route.status === 'converting')
    return (
      <ActionBar
        primary={{ variant: 'outlined', label: t('routes.conversion.leave'), onPress: onBack }}
      />
    );
  const primary = route.hasConversionFailed
    ? { label: t('common.retry'), onPress: onRetry }
    : { label: t('routes.conversion.openRoadbook'), onPress: onOpenRoadbook };
  return (
    <ActionBar
      secondary={{ label: t('routes.conversion.viewRoute'), onPress: onBack }}
      primary={primary}
    />
  );
}

function ConversionStatus({ route, isSyncInterrupted }: ConversionScreenProps): ReactElement {
  const { t } = useTranslation();
  const isConverting = route.status === 'converting';
  if (route.hasConversionFailed) {
    const message = t(
      route.version === 0
        ? 'routes.conversion.firstFailureMessage'
        : 'routes.conversion.laterFailureMessage'
    );
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('routes.conversion.failedTitle')}
        message={message}
      />
    );
  }
  if (isConverting && isSyncInterrupted) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('routes.conversion.waitingTitle')}
        message={t('routes.conversion.waitingMessage')}
      />
    );
  }
  return (
    <>
      <AppText role="heading" variant="tabTitle" aria-live="polite">
        {t(isConverting ? 'routes.conversion.workingTitle' : 'routes.conversion.readyTitle')}
      </AppText>
      <RouteCard hasLegend route={route} />
      <ConversionSteps currentStep={isConverting ? (route.conversionStep ?? 'sending') : null} />
    </>
  );
}

export function ConversionScreen(props: ConversionScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout
      title={t('routes.conversion.title')}
      onBack={props.onBack}
      footer={<ConversionActions {...props} />}
    >
      <ConversionStatus {...props} />
    </StackLayout>
  );
}
