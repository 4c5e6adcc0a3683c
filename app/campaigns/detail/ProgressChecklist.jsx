/** The four steps. Tapping a step toggles it, and tapping its date corrects the date. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { getNextStep, getProgressCount, STEPS } from '@/domain/progress';
import { useCampaignLabels } from '@/hooks/useCampaignLabels';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useProgressActions } from './useProgressActions';

export function ProgressChecklist({ campaign }) {
  const { t } = useTranslation();
  const { toggleStep, correctStepDate } = useProgressActions(campaign);

  return (
    <View>
      <SectionHeader title={t('progress.title')}>
        <AppText variant="caption">
          {t('progress.count', { done: getProgressCount(campaign), total: STEPS.length })}
        </AppText>
      </SectionHeader>
      <LayoutAnimationConfig skipEntering>
        <Panel>
          {STEPS.map((step) => (
            <StepRow
              key={step}
              campaign={campaign}
              step={step}
              onToggle={() => toggleStep(step)}
              onCorrectDate={() => correctStepDate(step)}
            />
          ))}
        </Panel>
      </LayoutAnimationConfig>
    </View>
  );
}

function StepRow({ campaign, step, onToggle, onCorrectDate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatWon } = useFormatters();
  const { isBookingNeeded } = useCampaignLabels(campaign);
  const label = t(`step.${step}`, { context: campaign.campaignType });
  const isTicked = campaign[step] !== null;
  const isNext = step === getNextStep(campaign);

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isTicked}
        onPress={onToggle}
        style={styles.toggle}
      >
        {isTicked ? (
          <Animated.View entering={ZoomIn.duration(160)}>
            <Icon name="checkmark-circle" size={28} color={colors.primary} />
          </Animated.View>
        ) : (
          <Icon name="ellipse-outline" size={28} color={isNext ? colors.primary : colors.outline} />
        )}
        <AppText variant={isNext ? 'bodyStrong' : 'body'} style={styles.label}>
          {label}
        </AppText>
        {step === 'paybackAt' && !isTicked && !isNext && campaign.paybackAmount > 0 && (
          <AppText variant="caption">{formatWon(campaign.paybackAmount)}</AppText>
        )}
        {isNext && (
          <Badge
            label={t(isBookingNeeded ? 'stage.bookNow' : 'progress.next')}
            color={colors.brandGreen}
            backgroundColor={colors.brandYellow}
          />
        )}
      </Touchable>
      {isTicked && <StepDate stepLabel={label} instant={campaign[step]} onPress={onCorrectDate} />}
    </View>
  );
}

function StepDate({ stepLabel, instant, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay, formatDayTime } = useFormatters();
  const isNarrow = useIsNarrow();

  return (
    <Touchable
      aria-label={t('progress.changeDate', { step: stepLabel })}
      aria-valuetext={formatDayTime(instant)}
      onPress={onPress}
      style={styles.date}
    >
      <AppText variant="caption">{isNarrow ? formatDay(instant) : formatDayTime(instant)}</AppText>
      <Icon name="pencil" size={12} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  toggle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48 },
  label: { flex: 1 },
  date: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 8 },
});
