import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Spinner } from '@/shared/ui';

const STEPS = [
  'sending',
  'loading_roads',
  'matching',
  'placing_waypoints',
  'writing_notes',
] as const;

export function ConversionSteps({
  currentStep,
}: {
  currentStep: (typeof STEPS)[number];
}): ReactElement {
  const { t } = useTranslation();
  const currentIndex = STEPS.indexOf(currentStep);
  return (
    <View aria-label={t('routes.conversion.progress')} className="gap-md px-xs">
      {STEPS.map((step, index) => (
        <View key={step} className="flex-row items-center gap-md">
          {index < currentIndex && <Icon icon={CircleCheck} size="lg" color="success" />}
          {index === currentIndex && <Spinner />}
          {index > currentIndex && <Icon icon={Circle} size="lg" color="outline" />}
          <AppText
            variant={index === currentIndex ? 'bodyStrong' : 'body'}
            color={index > currentIndex ? 'secondary' : 'text'}
            className="flex-1"
          >
            {t(`routes.conversion.steps.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
