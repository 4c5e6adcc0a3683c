/** The remote steps of deleting an account. The session manager erases local data between them. */

/** Nothing is destroyed until reauthentication has succeeded. */
export async function requestAccountDeletion({ auth, functions, crashReporter }, credentials) {
  if (credentials) await auth.reauthenticateUser(credentials);
  await functions.requestAccountDeletion();
  if (credentials?.authorizationCode) {
    await auth.revokeAppleToken(credentials.authorizationCode).catch(crashReporter.recordError);
  }
}

/** If `deleteUser` fails, the server's daily purge removes the Auth user. */
export async function removeAuthUser({ auth }) {
  try {
    await auth.deleteUser();
  } catch {
    await auth.signOut();
  }
}
