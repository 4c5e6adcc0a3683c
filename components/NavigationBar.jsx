import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The top bar of a pushed screen: Back, an optional title, and `children` as actions. */
export function NavigationBar({ title, buttonColor, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label={t('actions.back')}
        backgroundColor={buttonColor ?? colors.surface}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title && (
          <AppText variant="sectionTitle" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  title: { flex: 1, marginLeft: 4 },
});
