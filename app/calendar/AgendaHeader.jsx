import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { PanelRow } from '@/components/PanelRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { getStoreName } from '@/domain/storeLocation';
import { useFormatters } from '@/hooks/useFormatters';

/** What precedes the deadline cards: the title of the day or month, and the day's visits. */
export function AgendaHeader({ month, day, visits, dueCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatWeekday, formatMonthName } = useFormatters();
  const hasVisits = visits.length > 0;

  return (
    <View>
      <SectionHeader
        title={day ? formatWeekday(day) : formatMonthName(month)}
        caption={dueCount > 0 && t('home.dueCount', { count: dueCount })}
      />
      {hasVisits && (
        <View style={styles.visits}>
          <AppText variant="label">{t('home.visits')}</AppText>
          <Panel>
            {visits.map((campaign) => (
              <VisitRow key={campaign.id} campaign={campaign} />
            ))}
          </Panel>
          {dueCount > 0 && <AppText variant="label">{t('home.deadlines')}</AppText>}
        </View>
      )}
      {!hasVisits && dueCount === 0 && (
        <Panel>
          <PanelRow icon="cafe-outline" color={colors.textMuted} label={t('home.emptyDay')} />
        </Panel>
      )}
    </View>
  );
}

function VisitRow({ campaign }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();

  return (
    <Touchable
      testID="visit-row"
      onPress={() => navigation.navigate('CampaignDetail', { id: campaign.id })}
      style={styles.visit}
    >
      <Icon name="location" size={18} color={colors.primary} />
      <AppText variant="bodyStrong">{formatTime(campaign.visitAt)}</AppText>
      <AppText numberOfLines={1} style={styles.storeName}>
        {getStoreName(campaign)}
      </AppText>
      <Icon name="chevron-forward" size={16} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  visits: { gap: 8, marginBottom: 8 },
  visit: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  storeName: { flex: 1 },
});
