import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { CAMPAIGN_TYPES } from '@/domain/campaign';
import { usePastedMark } from './usePastedMark';

export function CampaignTypeSwitch() {
  const { t } = useTranslation();
  const { value, onChange } = useController({ name: 'campaignType' }).field;
  const { labelSuffix } = usePastedMark('campaignType');

  return (
    <View role="radiogroup" style={styles.group}>
      {labelSuffix}
      {CAMPAIGN_TYPES.map((campaignType) => (
        <Chip
          key={campaignType}
          role="radio"
          aria-checked={campaignType === value}
          label={t(`campaignType.${campaignType}`)}
          variant={campaignType === value ? 'selected' : 'neutral'}
          onPress={() => onChange(campaignType)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
