import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVisitConflictMessage } from '@/app/campaigns/useVisitConflictMessage';
import { AppText } from '@/components/AppText';
import { FieldMessage } from '@/components/FieldMessage';
import { useFormatters } from '@/hooks/useFormatters';

/** The amounts and the visit time, with a warning if an upcoming visit is close to another. */
export function KeyFacts({ campaign }) {
  const { t } = useTranslation();
  const { formatWon, formatDayTime } = useFormatters();
  const conflictMessage = useVisitConflictMessage(campaign);
  const { benefitValue, paybackAmount, spentAmount, campaignType, visitAt, visitedAt } = campaign;

  return (
    <View>
      <View style={styles.facts}>
        <Fact label={t('detail.benefit')} value={formatWon(benefitValue)} />
        <Fact label={t('field.paybackAmount')} value={formatWon(paybackAmount)} />
        {spentAmount > 0 && <Fact label={t('field.spentAmount')} value={formatWon(spentAmount)} />}
        {campaignType === 'visit' && (
          <Fact
            label={t('field.visitAt')}
            value={visitAt === null ? t('form.notBooked') : formatDayTime(visitAt)}
          />
        )}
      </View>
      {conflictMessage && visitedAt === null && (
        <FieldMessage tone="warning" message={conflictMessage} />
      )}
    </View>
  );
}

function Fact({ label, value }) {
  return (
    <View accessible style={styles.fact}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="cardTitle">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  fact: { flexGrow: 1, alignItems: 'center' },
});
