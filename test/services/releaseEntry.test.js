/** index.js with the real adapters; only native modules and the root component are replaced. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { deleteApp, getApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

jest.mock('@/app/App', () => ({ App: 'App' }));
jest.mock('@/services/crashReporter', () => ({ crashReporter: {} }));
jest.mock('@react-native-async-storage/async-storage', () => ({ getItem: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn() },
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { ios: {} } }));
jest.mock('firebase/auth', () => ({
  getReactNativePersistence: (storage) => ({ storage }),
  initializeAuth: jest.fn(),
}));
jest.mock('firebase/functions', () => ({ getFunctions: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

let services;

beforeAll(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-postdue',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
    EXPO_PUBLIC_OPERATOR_NAME: 'Example Inc.',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'help@example.com',
  });
  require('@/index');
  const [renderRoot] = registerRootComponent.mock.lastCall;
  ({ services } = renderRoot().props);
});

afterAll(() => deleteApp(getApp()));

test('configures Firebase from the settings', () => {
  expect(getApp().options).toEqual({
    apiKey: 'api-key',
    projectId: 'demo-postdue',
    appId: 'app-id',
  });
});

test('persists the session in AsyncStorage', () => {
  expect(initializeAuth).toHaveBeenCalledWith(getApp(), { persistence: { storage: AsyncStorage } });
});

test('calls functions in the Seoul region', () => {
  expect(getFunctions).toHaveBeenCalledWith(getApp(), 'asia-northeast3');
});

test('passes the operator from the settings', () => {
  expect(services.operator).toEqual({ name: 'Example Inc.', email: 'help@example.com' });
});

test.each(['auth', 'database', 'functions', 'crashReporter', 'socialSignIn', 'storage'])(
  'passes the %s service to the app',
  (name) => {
    expect(services[name]).toBeDefined();
  },
);
