import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_000_000;
const DEV_SOURCE_PATTERN = /^\/?(dev|e2e)\/|\.test\.tsx?$/;
const DEV_STRINGS = [
  '/dev/pushes',
  '/dev/clock',
  'kinbell-dev',
  'anna@example.com',
  'dev-gateway-token',
];

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

const readOutputFile = (path: string) =>
  readFileSync(join(OUTPUT_DIRECTORY, path));

function findProblems(bundlePath: string, bundle: Buffer): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readOutputFile(`${bundlePath}.map`).toString(),
  );
  return [
    ...(bundle.length > MAX_BUNDLE_BYTES
      ? [`is over the limit of ${MAX_BUNDLE_BYTES} bytes`]
      : []),
    ...sources
      .filter(source => DEV_SOURCE_PATTERN.test(source))
      .map(source => `includes the module ${source}`),
    ...DEV_STRINGS.filter(text => bundle.includes(text)).map(
      text => `includes the string ${text}`,
    ),
  ];
}

const { fileMetadata }: ExportMetadata = JSON.parse(
  readOutputFile('metadata.json').toString(),
);

for (const [platform, { bundle: bundlePath }] of Object.entries(fileMetadata)) {
  const bundle = readOutputFile(bundlePath);
  console.log(`${platform} bundle: ${bundle.length} bytes`);
  for (const problem of findProblems(bundlePath, bundle)) {
    console.error(`${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
