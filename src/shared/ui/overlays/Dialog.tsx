import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { sizes, spacing } from '../../config';
import { AppText } from '../content/AppText';
import { ThemeScope, useThemeScheme } from '../theme/ThemeScope';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  /** Rendered in a portal, where only the contexts of `UiProvider`'s ancestors are available. */
  children: ReactNode;
}

const styles = StyleSheet.create({
  keyboardArea: { flex: 1 },
  modal: { padding: spacing['2xl'] },
  content: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    shadowOpacity: 0,
  },
});

/** Open while mounted. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const scheme = useThemeScheme();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <ThemeScope scheme={scheme}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={styles.modal}
            contentContainerStyle={styles.content}
          >
            <View
              role="dialog"
              aria-label={title}
              className="shrink overflow-hidden rounded-sheet border border-divider bg-surface"
            >
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-xl p-2xl"
              >
                <View className="gap-sm">
                  <AppText role="heading" variant="appBar">
                    {title}
                  </AppText>
                  {message !== undefined && <AppText color="secondary">{message}</AppText>}
                </View>
                {children}
              </ScrollView>
            </View>
          </Modal>
        </ThemeScope>
      </KeyboardAvoidingView>
    </Portal>
  );
}
