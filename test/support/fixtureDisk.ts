import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeDisk } from '../../dev/fakes/disk';

/** Returns a disk with the records and the documents in `test/fixtures/<fixtureName>`. */
export function loadFixtureDisk(fixtureName) {
  const rootDirectory = path.resolve(__dirname, '../fixtures', fixtureName);
  const listPaths = directory =>
    readdirSync(rootDirectory + directory)
      .filter(name => !name.startsWith('.'))
      .sort()
      .map(name => `${directory}/${name}`);

  const records = JSON.parse(
    readFileSync(`${rootDirectory}/records.json`, 'utf8'),
  );
  const directories = listPaths('/documents');
  return createFakeDisk({
    values: Object.entries(records).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
    directories,
    files: directories
      .flatMap(listPaths)
      .map(filePath => [
        filePath,
        new Uint8Array(readFileSync(rootDirectory + filePath)),
      ]),
  });
}
