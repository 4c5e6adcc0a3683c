/** Hands a store over to a map provider's app, or to its web map when the app is not installed. */
import { getMapUrls } from '@/domain/mapLinks';

export async function openInMapApp({ linking, map }, providerId, campaign) {
  const [appUrl, webUrl] = getMapUrls(providerId, campaign, map.appId);
  try {
    await linking.openUrl(appUrl);
  } catch (error) {
    if (!webUrl) throw error;
    await linking.openUrl(webUrl);
  }
}
