// Usage: npm run check-geocoder [-- --position=LAT,LON]
import { existsSync, readFileSync } from 'node:fs';
import { parseArgs, parseEnv } from 'node:util';
import { isHttpsUrl } from 'src/config/isHttpsUrl';
import { createHttpGeocoder } from 'src/networking/httpGeocoder';
import { parsePosition } from './parsePosition';

// The files that react-native-dotenv reads for a release build, highest precedence first.
const ENV_FILE_NAMES = [
  '.env.production.local',
  '.env.local',
  '.env.production',
  '.env',
];
// The Royal Observatory in Greenwich. A regional geocoder needs --position.
const DEFAULT_POSITION = '51.4779,-0.0015';

function readGeocoderUrl(): string {
  const fileVariables = ENV_FILE_NAMES.filter(existsSync).map(
    fileName => parseEnv(readFileSync(fileName, 'utf8')) as NodeJS.Dict<string>,
  );
  const url = [process.env, ...fileVariables]
    .map(variables => variables.GEOCODER_URL)
    .find(Boolean);
  if (!url) {
    throw new Error(
      'GEOCODER_URL is not set. Copy .env.example to .env and set it there.',
    );
  }
  if (!isHttpsUrl(url)) {
    throw new Error('GEOCODER_URL must be an https:// URL without whitespace.');
  }
  return url;
}

async function checkGeocoder(): Promise<void> {
  const { values } = parseArgs({ options: { position: { type: 'string' } } });
  const { lat, lon } = parsePosition(values.position ?? DEFAULT_POSITION);
  const geocoder = createHttpGeocoder(readGeocoderUrl());

  console.log(
    `Requesting the address of ${lat},${lon} (change with --position=LAT,LON)`,
  );
  console.log(`Geocoder check passed: ${await geocoder.reverse(lat, lon)}`);
}

checkGeocoder().catch((error: Error) => {
  console.error(`Geocoder check failed: ${error.message}`);
  process.exitCode = 1;
});
