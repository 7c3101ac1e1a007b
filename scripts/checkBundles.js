import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const EXPORT_ARGS = ['--platform=ios', '--platform=android', '--source-maps', '--no-bytecode'];

function exportBundles(projectDirectory, outputDirectory) {
  const args = [
    'expo',
    'export',
    ...EXPORT_ARGS,
    '--output-dir',
    outputDirectory,
    projectDirectory,
  ];
  const env = { FERMATA_API_URL: 'https://api.fermata.example', ...process.env };
  execFileSync('npx', args, { env, stdio: 'inherit' });
}

function listSourceMaps(outputDirectory) {
  return readdirSync(outputDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8')));
}

/** Exports both entry points for iOS and Android, and fails if production holds code from dev/. */
function checkBundles() {
  exportBundles('dev', 'build/phone');
  exportBundles('.', 'build/production');
  const sourceMaps = listSourceMaps('build/production');
  if (sourceMaps.length !== 2)
    throw new Error(`Found ${sourceMaps.length} source maps; expected 2`);

  const sources = sourceMaps.flatMap((sourceMap) => sourceMap.sources);
  const devSources = sources.filter((source) => /^\/?(dev|e2e)\//.test(source));
  if (devSources.length > 0)
    throw new Error(`The production bundle holds ${devSources.join(', ')}`);
  console.log(`None of the ${sources.length} production modules comes from dev/.`);
}

checkBundles();
