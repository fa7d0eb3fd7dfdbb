import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Portal, Snackbar } from 'react-native-paper';
import { radii, sizes, spacing } from '../../config';
import { getErrorMessage } from '../../i18n';
import { AppText } from '../content/AppText';

const TOAST_DURATION_MS = 4000;

interface Toast {
  showMessage: (message: string) => void;
  showError: (error: unknown) => void;
}

const ToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<string | null>(null);
  const toast = useMemo<Toast>(
    () => ({ showMessage: setMessage, showError: (error) => setMessage(getErrorMessage(error)) }),
    []
  );
  return (
    <ToastContext value={toast}>
      {children}
      {message !== null && (
        // The key restarts the timer, and mounts the portal above any open dialog.
        <Portal key={message}>
          <Snackbar
            visible
            pointerEvents="none"
            duration={TOAST_DURATION_MS}
            onDismiss={() => setMessage(null)}
            wrapperStyle={{ bottom: sizes.tabBar + spacing.xl, paddingHorizontal: spacing.sm }}
            style={{ borderRadius: radii.control }}
          >
            <AppText variant="bodyStrong" color="background">
              {message}
            </AppText>
          </Snackbar>
        </Portal>
      )}
    </ToastContext>
  );
}

export function useToast(): Toast {
  const toast = use(ToastContext);
  if (!toast) throw new Error('useToast was called outside UiProvider');
  return toast;
}
