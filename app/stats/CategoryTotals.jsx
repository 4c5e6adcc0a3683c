import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/context/ThemeContext';
import { AmountRow } from './AmountRow';
import { CategoryTile } from './CategoryTile';

export function CategoryTotals({ month, savings }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();

  return savings.categories.map(({ category, campaigns, total }, index) => (
    <AmountRow
      key={category}
      tile={<CategoryTile category={category} />}
      title={t(`category.${category}`)}
      caption={t('stats.campaignCount', { count: campaigns.length })}
      amount={total}
      amountCaption={total > 0 && `${Math.round((total / savings.total) * 100)}%`}
      onPress={() => navigation.navigate('CategorySavings', { month, category })}
      style={index > 0 && { borderTopWidth: 1, borderColor: colors.border }}
    />
  ));
}
