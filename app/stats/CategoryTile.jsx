import { IconTile } from '@/components/IconTile';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';
import { useTheme } from '@/context/ThemeContext';

/** The category's icon on its chart colour, so that a row also serves as the donut's legend. */
export function CategoryTile({ category }) {
  const { colors } = useTheme();
  return (
    <IconTile
      icon={CATEGORY_ICONS[category]}
      color={colors.background}
      backgroundColor={colors.categories[category].accent}
    />
  );
}
