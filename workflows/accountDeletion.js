/** The remote steps of deleting an account. The session manager erases local data between them. */

/** The request comes last, because it can take effect although its response is lost. */
export async function requestAccountDeletion({ auth, functions, crashReporter }, credentials) {
  if (credentials) await auth.reauthenticateUser(credentials);
  if (credentials?.authorizationCode) {
    await auth.revokeAppleToken(credentials.authorizationCode).catch(crashReporter.recordError);
  }
  await functions.requestAccountDeletion();
}

/** If `deleteUser` fails, the server's daily purge removes the Auth user. */
export async function removeAuthUser({ auth }) {
  try {
    await auth.deleteUser();
  } catch {
    await auth.signOut();
  }
}
