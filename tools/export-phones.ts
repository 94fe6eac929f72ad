/** Bundles the app for iOS and Android, which catches imports that only the web accepts. */
import { expo } from './expo';

// Hermes's compiler has no build for Linux on Arm.
const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

// It runs beside the other checks, where a further worker would only warm up Babel once more.
const options = ['--output-dir', '.cache/phones', '--max-workers', '2', ...flags];

expo(['export', '-p', 'ios', '-p', 'android', ...options]);
