import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVisitConflictMessage } from '@/app/campaigns/useVisitConflictMessage';
import { AppText } from '@/components/AppText';
import { FieldMessage } from '@/components/FieldMessage';
import { useFormatters } from '@/hooks/useFormatters';

/** The amounts and the visit time, with a warning if an upcoming visit is close to another. */
export function CampaignSummary({ campaign }) {
  const { t } = useTranslation();
  const { formatWon, formatDayTime } = useFormatters();
  const conflictMessage = useVisitConflictMessage(campaign);
  const { benefitValue, paybackAmount, spentAmount, campaignType, visitAt, visitedAt } = campaign;

  return (
    <View>
      <View style={styles.fields}>
        <SummaryField label={t('detail.benefit')} value={formatWon(benefitValue)} />
        <SummaryField label={t('field.paybackAmount')} value={formatWon(paybackAmount)} />
        {spentAmount > 0 && (
          <SummaryField label={t('field.spentAmount')} value={formatWon(spentAmount)} />
        )}
        {campaignType === 'visit' && (
          <SummaryField
            label={t('field.visitAt')}
            value={visitAt === null ? t('form.notBooked') : formatDayTime(visitAt)}
          />
        )}
      </View>
      {conflictMessage && visitedAt === null && (
        <FieldMessage severity="warning" message={conflictMessage} />
      )}
    </View>
  );
}

function SummaryField({ label, value }) {
  return (
    <View accessible style={styles.field}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="cardTitle">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  field: { flexGrow: 1, alignItems: 'center' },
});
