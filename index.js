/** The release entry: creates the real services from the settings in .env.example. */

// Imported first, so that its handlers also see errors thrown while the other modules load.
import { crashReporter } from '@/services/crashReporter';

import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { App } from '@/app/App';
import { FUNCTIONS_REGION } from '@/constants/firebase';
import { createFirebaseServices } from '@/services/createFirebaseServices';
import { createSocialSignIn } from '@/services/createSocialSignIn';
import { deviceServices } from '@/services/deviceServices';

const firebaseApp = initializeApp({
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});

const services = {
  ...deviceServices,
  ...createFirebaseServices({
    auth: initializeAuth(firebaseApp, {
      persistence: getReactNativePersistence(deviceServices.storage),
    }),
    firestore: getFirestore(firebaseApp),
    functions: getFunctions(firebaseApp, FUNCTIONS_REGION),
  }),
  crashReporter,
  socialSignIn: createSocialSignIn({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
  operator: {
    name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
    email: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  },
};

registerRootComponent(() => <App services={services} />);
