/** Bundles the app for iOS and Android, which catches imports that only the web accepts. */
import { expo } from './expo';

// Hermes's compiler has no build for Linux on Arm.
const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

expo(['export', '-p', 'ios', '-p', 'android', '--output-dir', '.cache/phones', ...flags]);
