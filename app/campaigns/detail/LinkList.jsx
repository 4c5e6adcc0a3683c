import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { PanelRow } from '@/components/PanelRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useTheme } from '@/context/ThemeContext';
import { getHost } from '@/domain/url';
import { useOpenUrl } from '@/hooks/useOpenUrl';

const LINK_ICONS = {
  campaignUrl: 'megaphone-outline',
  bookingUrl: 'calendar-outline',
  postUrl: 'document-text-outline',
};

export function LinkList({ campaign }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openUrl = useOpenUrl();
  const linkFields = Object.keys(LINK_ICONS).filter((field) => campaign[field] !== null);
  if (linkFields.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('detail.links')} />
      <Panel>
        {linkFields.map((field) => (
          <PanelRow
            key={field}
            icon={LINK_ICONS[field]}
            label={t(`field.${field}`)}
            caption={getHost(campaign[field])}
            onPress={() => openUrl(campaign[field])}
          >
            <Icon name="open-outline" size={18} color={colors.textMuted} />
          </PanelRow>
        ))}
      </Panel>
    </View>
  );
}
