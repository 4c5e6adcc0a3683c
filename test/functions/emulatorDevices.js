/** Devices on the emulators for the callables' tests. They close after each test. */
import { randomUUID } from 'node:crypto';
import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { createEmulatorApp } from '@/test/support/createEmulatorApp';

const PASSWORD = 'test-password';

const devices = [];
afterEach(() => Promise.all(devices.splice(0).map((device) => device.closeApp())));

export function createSignedOutDevice() {
  const device = createEmulatorApp();
  devices.push(device);
  return device;
}

export async function createDeviceWithNewUser() {
  const device = createSignedOutDevice();
  const email = `${randomUUID()}@example.com`;
  const { user } = await createUserWithEmailAndPassword(device.auth, email, PASSWORD);
  return { ...device, user };
}

export async function createSecondDevice(firstDevice) {
  const device = createSignedOutDevice();
  const { user } = await signInWithEmailAndPassword(device.auth, firstDevice.user.email, PASSWORD);
  return { ...device, user };
}

export async function callFunction(device, functionName, data) {
  const response = await httpsCallable(device.functions, functionName)(data);
  return response.data;
}
