import { execFileSync } from 'node:child_process';
import path from 'node:path';

function getCacheVersion(serverUrl) {
  return execFileSync(process.execPath, ['--print', "require('./metro.config').cacheVersion"], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_PUBLIC_API_URL: serverUrl },
    encoding: 'utf8',
  });
}

it('does not reuse modules that were cached with another EXPO_PUBLIC_API_URL', () => {
  expect(getCacheVersion('https://staging.example')).not.toBe(
    getCacheVersion('https://api.example'),
  );
});
