import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/context/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function PasswordField(fieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      aria-label={t('auth.password')}
      placeholder={t('auth.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      prefix={<Icon name="lock-closed-outline" color={colors.textMuted} />}
      suffix={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          color={colors.textMuted}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
