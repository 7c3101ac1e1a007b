import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/content/generated/licences.generated.json');
// A development dependency whose glyph outlines are compiled into the app.
const EMBEDDED_PACKAGES = ['@vexflow-fonts/bravura'];

function readLicence(name) {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const readText = (fileName) => readFileSync(path.join(directory, fileName), 'utf8');
  const fileNames = readdirSync(directory).filter((fileName) => /^licen[cs]e/i.test(fileName));
  const texts = fileNames.sort().map((fileName) => readText(fileName).replace(/\r/g, '').trim());
  return { name, licence: JSON.parse(readText('package.json')).license, text: texts.join('\n\n') };
}

const licences = [...Object.keys(dependencies), ...EMBEDDED_PACKAGES].sort().map(readLicence);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
