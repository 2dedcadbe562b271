const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const APP_DIRECTORY = path.join(__dirname, '..');
const PLATFORM_READ_PATTERN = /\bPlatform\.\w|\bEXPO_OS\b/;
const TEST_SUFFIX_PATTERN = /\.test\.tsx?$/;

const filePaths = ['src', 'test']
  .flatMap((directory) =>
    readdirSync(path.join(APP_DIRECTORY, directory), { recursive: true }).map((filePath) =>
      path.join(directory, filePath),
    ),
  )
  .filter((filePath) => /\.tsx?$/.test(filePath));
const testPaths = filePaths.filter((filePath) => TEST_SUFFIX_PATTERN.test(filePath));

/** The source and test files that read the platform, relative to the app's directory. */
function listPlatformFiles() {
  return filePaths
    .filter((filePath) => filePath.startsWith('src') || testPaths.includes(filePath))
    .filter((filePath) =>
      PLATFORM_READ_PATTERN.test(readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8')),
    );
}

/**
 * Returns the test with the name of `filePath`. Without one, a file below a layer's top level has
 * the tests of its directory and the acceptance test with that directory's name.
 */
function listTestsOfFile(filePath) {
  const pathWithoutSuffix = filePath.replace(/(\.test)?\.tsx?$/, '');
  const ownTestPaths = testPaths.filter(
    (testPath) => testPath.replace(TEST_SUFFIX_PATTERN, '') === pathWithoutSuffix,
  );
  const directory = path.dirname(filePath);
  if (ownTestPaths.length > 0 || path.dirname(directory) === 'src') return ownTestPaths;

  const acceptanceTestPath = path.join('test/acceptance', `${path.basename(directory)}.test.tsx`);
  return testPaths.filter(
    (testPath) => path.dirname(testPath) === directory || testPath === acceptanceTestPath,
  );
}

module.exports = { listPlatformFiles, listTestsOfFile };
