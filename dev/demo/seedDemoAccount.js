/** Creates the demo account and its campaigns on the running emulators. */
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { connectToEmulators } from '@/dev/connectToEmulators';
import { CAMPAIGN_DEFAULTS } from '@/domain/campaign';
import { createDatabase } from '@/services/createDatabase';
import { getCampaignPath } from '@/sync/recordPaths';
import { createDemoCampaigns } from './createDemoCampaigns';

const EMAIL = 'demo@example.com';
const PASSWORD = 'postdue-demo';

async function seedDemoAccount() {
  const { auth, firestore, closeApp } = connectToEmulators();
  const { uid } = (await createUserWithEmailAndPassword(auth, EMAIL, PASSWORD)).user;
  const database = createDatabase(firestore);
  const metadata = { userId: uid, createdAt: Date.now(), updatedAt: Date.now(), deletedAt: null };

  await Promise.all(
    createDemoCampaigns('ko').map((fields) =>
      database.writeDocument(uid, getCampaignPath(fields.id), {
        ...CAMPAIGN_DEFAULTS,
        ...fields,
        ...metadata,
      }),
    ),
  );
  await closeApp();
  console.log(`\nDemo account: ${EMAIL} / ${PASSWORD}\n`);
}

seedDemoAccount();
