import { copyFile, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const SOURCE_DIRECTORY = join(ROOT_DIRECTORY, 'functions');
const BUNDLED_WORKSPACES = ['functions', 'domain'];

/** Maps each npm dependency of the bundled workspaces to its exact version in the lockfile. */
async function readLockedDependencies() {
  const { packages } = JSON.parse(await readFile(join(ROOT_DIRECTORY, 'package-lock.json')));
  const dependencies = {};
  for (const workspace of BUNDLED_WORKSPACES) {
    for (const name of Object.keys(packages[workspace].dependencies)) {
      const locked =
        packages[`${workspace}/node_modules/${name}`] ?? packages[`node_modules/${name}`];
      if (!locked.link) dependencies[name] = locked.version;
    }
  }
  return dependencies;
}

/** The Firebase CLI reads settings from `.env` files in the directory that it deploys. */
async function copySettingsFiles(outputDirectory) {
  for (const fileName of await readdir(SOURCE_DIRECTORY)) {
    if (fileName.startsWith('.env') && fileName !== '.env.example') {
      await copyFile(join(SOURCE_DIRECTORY, fileName), join(outputDirectory, fileName));
    }
  }
}

/** Replaces `outputDirectory` with a package that installs and runs outside this repository. */
export async function buildFunctions(outputDirectory) {
  const dependencies = await readLockedDependencies();
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: [join(SOURCE_DIRECTORY, 'index.js')],
    outdir: outputDirectory,
    bundle: true,
    // Keeps each dynamic import, and the libraries behind it, out of the start-up path.
    splitting: true,
    chunkNames: 'chunks/[name]-[hash]',
    format: 'esm',
    platform: 'node',
    target: 'node22',
    external: Object.keys(dependencies),
  });

  const manifest = {
    name: 'chalkpost-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  };
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  await copySettingsFiles(outputDirectory);
}
