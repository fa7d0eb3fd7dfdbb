import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { AppText, Icon } from '@/shared/ui';

/** Longer than the touch of a raindrop or a sleeve. */
const UNLOCK_DELAY_MS = 1000;

export function UnlockButton({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('riding.controls.unlock')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onUnlock}
      delayLongPress={UNLOCK_DELAY_MS}
      onLongPress={onUnlock}
      className="h-ridingTouch flex-1 flex-row items-center justify-center gap-md rounded-control bg-warningTint active:opacity-60"
    >
      <Icon icon={Lock} size="lg" color="warning" />
      <AppText variant="appBar" color="warning">
        {t('riding.controls.unlock')}
      </AppText>
    </Pressable>
  );
}
