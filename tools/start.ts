import { expo } from './expo';

// Expo Go on an iPhone opens only what its own account serves, and offline Expo has no account.
const SIGNED_IN = '--signed-in';

const args = process.argv.slice(2);
const isSignedIn = args.includes(SIGNED_IN);
if (!isSignedIn) {
  console.log(`For Expo Go on an iPhone, run: npx expo login && npm start -- ${SIGNED_IN}`);
}
expo(['start', '--go', ...args.filter((arg) => arg !== SIGNED_IN)], {
  EXPO_OFFLINE: isSignedIn ? '0' : '1',
});
