import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { Panel } from '@/components/Panel';
import { useTheme } from '@/context/ThemeContext';
import { getOutstandingPaybacks } from '@/domain/savings';
import { useCampaigns } from '@/hooks/useCampaigns';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { AmountRow } from './AmountRow';

/** The total still owed, across all months. It is hidden when nothing is owed. */
export function PaybackLink() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { campaigns, total } = getOutstandingPaybacks(useCampaigns());
  if (campaigns.length === 0) return null;

  return (
    <Panel>
      <AmountRow
        tile={
          !isNarrow && (
            <IconTile
              icon="wallet-outline"
              color={colors.primary}
              backgroundColor={colors.background}
            />
          )
        }
        title={t('paybacks.title')}
        caption={t('stats.campaignCount', { count: campaigns.length })}
        amount={total}
        onPress={() => navigation.navigate('Paybacks')}
      />
    </Panel>
  );
}
