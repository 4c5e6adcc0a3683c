/** Saves a settings edit together with the time zone of the device that made it. */
export function saveSettings({ store, device }, changes) {
  return store.updateSettings({ ...changes, timezone: device.getTimeZone() });
}
