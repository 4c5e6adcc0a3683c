import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { usePastedMark } from './usePastedMark';

/** A field that opens a picker. Without `onPress`, `children` must hold the accessible control. */
export function SelectField({
  name,
  icon,
  text,
  placeholder,
  color,
  isDropdown,
  onPress,
  children,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`field.${name}`);
  const contentColor = color ?? (text ? colors.text : colors.textMuted);

  return (
    <Field label={label} {...usePastedMark(name)} {...fieldProps}>
      <Touchable
        aria-hidden={!onPress}
        aria-label={label}
        aria-valuetext={text || placeholder}
        onPress={onPress}
        style={styles.button}
      >
        {icon && <Icon name={icon} size={18} color={contentColor} />}
        <AppText
          variant={isDropdown ? 'cardTitle' : 'input'}
          color={contentColor}
          style={styles.text}
        >
          {text || placeholder}
        </AppText>
        {isDropdown && (
          <Icon name="chevron-down" size={16} color={contentColor} style={styles.chevron} />
        )}
      </Touchable>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 12 },
  text: { flex: 1 },
  chevron: { marginRight: 12 },
});
