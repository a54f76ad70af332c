// `npm run build`: the release bundles and the deployable functions, under dist/.
import { execFileSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { buildFunctions } from './buildFunctions.js';

function exportBundle(platform, ...extraArgs) {
  const args = ['export', `--platform=${platform}`, `--output-dir=dist/${platform}`, ...extraArgs];
  execFileSync('expo', args, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

await rm('dist', { recursive: true, force: true });
// Metro's cache would keep the settings that an earlier build inlined.
exportBundle('web', '--clear');
// The native build compiles its own bytecode, and the compiler on npm does not run on Arm Linux.
exportBundle('ios', '--no-bytecode');
exportBundle('android', '--no-bytecode');
await buildFunctions('dist/functions');
