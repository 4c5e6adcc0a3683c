import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useIsOnline } from '@/context/NetworkContext';
import { useSessionQuery } from '@/context/QueryContext';
import { useSession } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import { useDownloadStatus } from '@/hooks/useCampaigns';

function getSyncState({ pendingCount, downloadStatus, isOnline }) {
  if (pendingCount > 0) return { icon: 'cloud-upload-outline', labelKey: 'sync.pending' };
  if (downloadStatus === 'ready') return { icon: 'cloud-done-outline', labelKey: 'sync.done' };
  if (downloadStatus === 'loading' && isOnline) {
    return { icon: 'cloud-download-outline', labelKey: 'download.loading' };
  }
  return { icon: 'cloud-offline-outline', labelKey: 'download.failedTitle' };
}

/** The account's email address and its sync state. */
export function ProfileHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = useSession().user.email ?? t('account.title');
  const pendingCount = useSessionQuery('pendingCount');
  const downloadStatus = useDownloadStatus();
  const isOnline = useIsOnline();
  const { icon, labelKey } = getSyncState({ pendingCount, downloadStatus, isOnline });

  return (
    <View style={styles.header}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: colors.brandYellow }]}>
        <AppText variant="screenTitle" color={colors.brandGreen}>
          {name[0].toUpperCase()}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="sectionTitle" color={colors.onBrandGreen} numberOfLines={1}>
          {name}
        </AppText>
        <View style={styles.syncState}>
          <Icon name={icon} size={16} color={colors.onBrandGreenMuted} />
          <AppText variant="caption" color={colors.onBrandGreenMuted} style={styles.text}>
            {t(labelKey, { count: pendingCount })}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: SCREEN_MARGIN },
  avatar: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  text: { flex: 1 },
  syncState: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
