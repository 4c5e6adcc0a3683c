/** An error as the Firebase, Expo and Google SDKs throw it. */
export function createSdkError(code) {
  return Object.assign(new Error(`SDK call failed with code ${code}`), { code });
}
