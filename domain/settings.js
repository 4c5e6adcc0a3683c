/** The settings record: its limit and defaults. firestore.rules mirrors them. */

export const MAX_TEMPLATE_LENGTH = 300;

/** An empty `smsTemplate` selects the default template of the device's language. */
export const SETTINGS_DEFAULTS = {
  reminderEnabled: false,
  reminderTime: '09:00',
  smsTemplate: '',
  timezone: 'Asia/Seoul',
};
