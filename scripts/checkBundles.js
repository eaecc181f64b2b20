// Checks the production bundles that `expo export` wrote to dist/.
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {sumValues} from '../src/domain/lists';
import {formatMegabytes, listBundleErrors} from './bundleRules';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dist');

const readJson = filePath =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));

const getFileSize = filePath =>
  statSync(path.join(OUTPUT_DIRECTORY, filePath)).size;

const {fileMetadata} = readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const {bundle, assets} = fileMetadata[platform];
  const bundleBytes = getFileSize(bundle);
  const assetBytes = sumValues(assets.map(asset => getFileSize(asset.path)));
  const totalBytes = bundleBytes + assetBytes;
  const {sources} = readJson(`${bundle}.map`);
  console.log(
    `${platform}: bundle ${formatMegabytes(bundleBytes)} + assets ${formatMegabytes(assetBytes)} = ${formatMegabytes(totalBytes)}`,
  );
  for (const message of listBundleErrors({sources, totalBytes})) {
    console.error(`${platform}: ${message}`);
    process.exitCode = 1;
  }
}
