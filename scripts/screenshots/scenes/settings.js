import { stallMethod } from '../support/injectFaults';
import { purchaseSubscription } from '../support/seedData';

export const scenes = {
  settings: { run: ({ press }) => press('Settings', 'tab') },
  'settings-reminder-denied': {
    topText: 'Reminder',
    async run({ page, press }) {
      await page.evaluate(() => globalThis.fermata.adapters.notifications.setPermitted(false));
      await press('Settings', 'tab');
      await press('Daily reminder', 'switch');
    },
  },
  'settings-restoring': {
    topText: 'Subscription',
    async run(preview) {
      await purchaseSubscription(preview);
      await stallMethod(preview, 'adapters.billing.restore');
      await preview.press('Settings', 'tab');
      await preview.press('Restore purchases');
    },
  },
  'settings-delete-data': {
    async run({ press }) {
      await press('Settings', 'tab');
      await press('Delete my data');
    },
  },
  about: { run: ({ navigate }) => navigate('About') },
  'about-licence': {
    async run({ navigate, press }) {
      await navigate('About');
      await press('moment');
    },
  },
};
