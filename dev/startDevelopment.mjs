/**
 * `npm run dev`: starts the emulators, seeds the demo account and starts Metro on dev/. The
 * emulators stop when Metro does. With `--lan`, both listen on every network interface.
 */
import { spawn } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

const EMULATORS = ['auth', 'firestore', 'functions'];
const LAN_CONFIG_PATH = 'firebase.lan.json';

/** The Firebase CLI reads an emulator's host only from its config file. */
function writeLanConfig() {
  const config = JSON.parse(readFileSync('firebase.json', 'utf8'));
  for (const emulator of EMULATORS) config.emulators[emulator].host = '0.0.0.0';
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify(config));
}

const isLan = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan;
if (isLan) writeLanConfig();

const command = [
  `npm run --silent emulators:exec -- --config ${isLan ? LAN_CONFIG_PATH : 'firebase.json'}`,
  `"npm run --silent seed && expo start dev --dev-client ${isLan ? '--lan' : '--localhost'}"`,
].join(' ');

// Ctrl-C reaches the whole process group. This process waits until the emulators have stopped.
process.on('SIGINT', () => {});

spawn(command, {
  shell: true,
  stdio: 'inherit',
}).on('exit', (exitCode) => process.exit(exitCode ?? 0));
