import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { useTheme } from '@/context/ThemeContext';

export function SearchField({ value, onChangeText }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('actions.clearField', { field: t('list.search') })}
      color={colors.textMuted}
      onPress={() => onChangeText('')}
    />
  );

  return (
    <TextField
      aria-label={t('list.search')}
      placeholder={t('list.searchPlaceholder')}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      enterKeyHint="search"
      prefix={<Icon name="search-outline" color={colors.textMuted} />}
      suffix={value !== '' && clearButton}
    />
  );
}
