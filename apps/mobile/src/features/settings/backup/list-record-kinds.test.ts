import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { listRecordKinds } from './list-record-kinds';

const SOURCE_DIRECTORY = path.join(__dirname, '../../..');

it('finds every record kind that the app defines, each under its own name', () => {
  const definitions = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .flatMap(
      (filePath) =>
        readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8').match(
          /(?<!function )defineRecordKind[<(]/g,
        ) ?? [],
    );

  const names = new Set(listRecordKinds().map(({ name }) => name));

  expect(names.size).toBe(definitions.length);
});
