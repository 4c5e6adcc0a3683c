import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The floating "+". The form starts with `deadline` if one is given. */
export function AddCampaignButton({ deadline }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={t('form.newTitle')}
      onPress={() => navigation.navigate('CampaignEdit', { deadline })}
      style={[
        styles.button,
        { backgroundColor: colors.primary, boxShadow: `0 4px 12px ${colors.shadow}` },
      ]}
    >
      <Icon name="add" size={30} color={colors.onPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: 16,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
