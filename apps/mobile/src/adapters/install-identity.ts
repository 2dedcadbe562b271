import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { InstallIdentity } from '../ports/install-identity';

function getInstallIdFile(): File {
  return new File(Paths.document, 'install-id');
}

function resetInstallId(): void {
  const file = getInstallIdFile();
  file.create({ overwrite: true });
  file.write(randomUUID());
}

export function createInstallIdentity(): InstallIdentity {
  return {
    getInstallId() {
      const file = getInstallIdFile();
      if (!file.exists || file.size === 0) resetInstallId();
      return file.textSync();
    },
    resetInstallId,
  };
}
