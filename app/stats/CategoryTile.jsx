import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';
import { useTheme } from '@/context/ThemeContext';
import { useIsNarrow } from '@/hooks/useIsNarrow';

/** The category's icon on its chart colour, so that a row also serves as the donut's legend. */
export function CategoryTile({ category }) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  return (
    <IconTile
      icon={CATEGORY_ICONS[category]}
      color={colors.background}
      backgroundColor={colors.categories[category].accent}
      style={isNarrow && styles.narrowTile}
    />
  );
}

const styles = StyleSheet.create({
  narrowTile: { width: 32, height: 32, borderRadius: 12 },
});
