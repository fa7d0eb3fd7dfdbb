import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '@/shared/i18n';
import type { LocationRestriction } from '@/shared/platform';
import { AppText, Button, EmptyState, Spinner, StackLayout } from '@/shared/ui';
import type { RideStartState } from '../model/useRideStart';

const RESTRICTION_ICONS = { denied: MapPinOff, approximate: Crosshair, services_off: LocateOff };

interface RideStartScreenProps {
  title: string;
  state: RideStartState;
  onBack: () => void;
  onRetry: () => void;
  onOpenSettings: (restriction: LocationRestriction) => void;
}

function RideStartContent({
  state,
  onBack,
  onRetry,
  onOpenSettings,
}: RideStartScreenProps): ReactElement {
  const { t } = useTranslation();
  switch (state.status) {
    case 'restricted':
      return (
        <EmptyState
          icon={RESTRICTION_ICONS[state.restriction]}
          title={t(`riding.restrictions.${state.restriction}.title`)}
          message={t(`riding.restrictions.${state.restriction}.message`)}
        >
          <Button
            label={t('riding.start.openSettings')}
            onPress={() => onOpenSettings(state.restriction)}
          />
          <Button variant="plain" label={t('riding.start.checkAgain')} onPress={onRetry} />
        </EmptyState>
      );
    case 'missingRoute':
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('riding.start.missingRouteTitle')}
          message={t('riding.start.missingRouteMessage')}
        >
          <Button variant="outlined" label={t('common.goBack')} onPress={onBack} />
        </EmptyState>
      );
    case 'error':
      return (
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t('riding.start.failedTitle')}
          message={getErrorMessage(state.error)}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      );
    default:
      return (
        <View className="grow items-center justify-center gap-md">
          <Spinner color="accent" />
          <AppText color="secondary">{t('riding.start.preparing')}</AppText>
        </View>
      );
  }
}

/** Shown until the ride has started, and when something keeps it from starting. */
export function RideStartScreen(props: RideStartScreenProps): ReactElement {
  return (
    <StackLayout title={props.title} onBack={props.onBack}>
      <RideStartContent {...props} />
    </StackLayout>
  );
}
