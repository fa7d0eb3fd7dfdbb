import Eye from 'lucide-react-native/icons/eye';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { passwordChangeNewPasswordMin, type PasswordChange } from '@/shared/api';
import { AppText, FormTextField, ListRow, ListSection, SwitchRow } from '@/shared/ui';
import { usePasswordChangeForm } from '../model/passwordForms';
import {
  PASSWORD_INPUT_PROPS,
  PasswordFormLayout,
  type PasswordFormProps,
} from './PasswordFormLayout';

interface ChangePasswordScreenProps extends PasswordFormProps<PasswordChange> {
  onRecoverAccount: () => void;
}

export function ChangePasswordScreen({
  onSubmit,
  onRecoverAccount,
  ...layoutProps
}: ChangePasswordScreenProps): ReactElement {
  const { t } = useTranslation();
  const [arePasswordsShown, setArePasswordsShown] = useState(false);
  const { control, handleSubmit } = usePasswordChangeForm(layoutProps.error);
  const submitForm = handleSubmit(({ password, newPassword }) =>
    onSubmit({ currentPassword: password, newPassword })
  );
  const inputProps = { ...PASSWORD_INPUT_PROPS, control, secureTextEntry: !arePasswordsShown };
  return (
    <PasswordFormLayout
      {...layoutProps}
      title={t('account.password.change')}
      submitLabel={t('account.password.save')}
      onSubmit={() => submitForm()}
    >
      <AppText color="secondary">{t('account.password.changeSummary')}</AppText>
      <FormTextField {...inputProps} name="password" label={t('account.password.current')} />
      <FormTextField
        {...inputProps}
        name="newPassword"
        label={t('account.password.new')}
        placeholder={t('account.password.lengthHint', { minLength: passwordChangeNewPasswordMin })}
        autoComplete="new-password"
      />
      <ListSection>
        <SwitchRow
          icon={Eye}
          title={t('account.password.show')}
          isOn={arePasswordsShown}
          onChange={setArePasswordsShown}
        />
        <ListRow
          icon={LifeBuoy}
          title={t('account.password.forgotten')}
          description={t('account.password.forgottenDescription')}
          onPress={onRecoverAccount}
        />
      </ListSection>
    </PasswordFormLayout>
  );
}
