import { INVITE_CODE_LENGTH } from '@dustbook/core/groups';
import { zodResolver } from '@hookform/resolvers/zod';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { ApiError, type Invite } from '@/shared/api';
import { getErrorMessage, i18n } from '@/shared/i18n';
import { ActionBar, AppText, Banner, FormTextField, StackLayout } from '@/shared/ui';

export interface JoinGroupScreenProps {
  /** The code of the invite link that opened the screen. */
  linkCode?: string;
  isJoining: boolean;
  joinError: unknown;
  onJoin: (invite: Invite) => void;
  onBack: () => void;
}

function getJoinErrorMessage(error: unknown): string | undefined {
  if (!error) return undefined;
  const isRateLimited = error instanceof ApiError && error.code === 'too_many_attempts';
  return isRateLimited ? i18n.t('groups.join.tooManyAttempts') : getErrorMessage(error);
}

export function JoinGroupScreen({
  linkCode,
  isJoining,
  joinError,
  onJoin,
  onBack,
}: JoinGroupScreenProps): ReactElement {
  const { t } = useTranslation();
  const codeSchema = z
    .string()
    .trim()
    .toUpperCase()
    .length(INVITE_CODE_LENGTH, t('groups.join.codeLength'));
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { inviteCode: linkCode ?? '' },
    resolver: zodResolver(z.object({ inviteCode: codeSchema })),
  });
  const submitCode = handleSubmit((invite) => onJoin(invite));
  const source = linkCode ? 'link' : 'code';
  return (
    <StackLayout
      title={t('groups.join.title')}
      onBack={onBack}
      footer={
        <ActionBar
          secondary={linkCode ? { label: t('groups.join.decline'), onPress: onBack } : undefined}
          primary={{ label: t('groups.join.submit'), isBusy: isJoining, onPress: submitCode }}
        />
      }
    >
      <View className="gap-xs pt-sm">
        <AppText role="heading" variant="headline">
          {t(`groups.join.${source}Heading`)}
        </AppText>
        <AppText color="secondary">{t(`groups.join.${source}Message`)}</AppText>
      </View>
      <FormTextField
        control={control}
        name="inviteCode"
        isCode

        label={t('groups.join.codeLabel')}
        errorMessage={formState.errors.inviteCode?.message ?? getJoinErrorMessage(joinError)}
        autoFocus={!linkCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitCode}
      />
      <Banner icon={Eye} message={t('groups.join.privacy')} />
    </StackLayout>
  );
}
