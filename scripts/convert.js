import { convertFile } from './convertFile';

async function printConversions(filePaths) {
  if (filePaths.length === 0) {
    console.error('Usage: npm run --silent convert -- FILE...');
    process.exitCode = 2;
  }
  for (const filePath of filePaths) console.log(JSON.stringify(await convertFile(filePath)));
}

printConversions(process.argv.slice(2)).catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
