/** The email form. Its three modes share their fields, so a typed address survives a switch. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { PasswordField } from '@/components/PasswordField';
import { SheetHeader } from '@/components/SheetHeader';
import { TextButton } from '@/components/TextButton';
import { TextField } from '@/components/TextField';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { showSuccessToast } from '@/context/toasts';
import { CREDENTIALS_SCHEMAS } from '@/domain/credentialsSchema';
import { useInputProps } from '@/hooks/useInputProps';
import { useAuthRequest } from './useAuthRequest';

/** The modes that each mode links to. */
const LINKED_MODES = {
  signIn: ['createAccount', 'resetPassword'],
  createAccount: ['signIn'],
  resetPassword: ['signIn'],
};

export function EmailForm() {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { auth } = useServices();
  const [mode, setMode] = useState('signIn');
  const { control, handleSubmit, clearErrors, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(CREDENTIALS_SCHEMAS[mode]),
  });
  const emailProps = useInputProps({ control, name: 'email' });
  const passwordProps = useInputProps({ control, name: 'password' });
  const hasPassword = mode !== 'resetPassword';

  function changeMode(nextMode) {
    clearErrors();
    setMode(nextMode);
  }

  async function resetPassword(email) {
    await auth.sendPasswordReset(email, i18n.language);
    showSuccessToast(t('auth.resetSent', { email }));
    changeMode('signIn');
  }

  const request = useAuthRequest(({ requestMode, email, password }) => {
    if (requestMode === 'resetPassword') return resetPassword(email);
    if (requestMode === 'createAccount') return auth.createAccount(email, password);
    return auth.signIn({ providerId: 'password', email, password });
  });
  const submitForm = handleSubmit((values) => {
    if (!request.isPending) request.mutate({ requestMode: mode, ...values });
  });

  return (
    <View style={styles.form}>
      {mode !== 'signIn' && (
        <SheetHeader title={t(`auth.${mode}.title`)} message={t(`auth.${mode}.message`)} />
      )}
      <TextField
        {...emailProps}
        aria-label={t('auth.email')}
        placeholder={t('auth.email')}
        prefix={<Icon name="mail-outline" color={colors.textMuted} />}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={hasPassword ? 'next' : 'send'}
        submitBehavior={hasPassword ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => (hasPassword ? setFocus('password') : submitForm())}
      />
      {hasPassword && (
        <PasswordField
          {...passwordProps}
          autoComplete={mode === 'signIn' ? 'current-password' : 'new-password'}
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
        />
      )}
      <View>
        <Button label={t(`auth.${mode}.submit`)} isBusy={request.isPending} onPress={submitForm} />
        <View style={styles.links}>
          {LINKED_MODES[mode].map((linkedMode) => (
            <TextButton
              key={linkedMode}
              label={t(`auth.${linkedMode}.link`)}
              onPress={() => changeMode(linkedMode)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 4,
    paddingHorizontal: 4,
  },
});
