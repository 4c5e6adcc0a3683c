/** The Admin SDK's clients, initialised once for the project that the functions run in. */
const { initializeApp } = require('firebase-admin/app');
const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');

const app = initializeApp();

module.exports = { auth: getAuth(app), firestore: getFirestore(app) };
