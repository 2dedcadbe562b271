import { File, Paths } from 'expo-file-system';
import { createInstallIdentity } from './install-identity';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const UUID_PATTERN = /^[0-9a-f-]{36}$/;

afterEach(() => new File(Paths.document, 'install-id').delete());

it('creates a UUID on first use', () => {
  expect(createInstallIdentity().getInstallId()).toMatch(UUID_PATTERN);
});

it('keeps the ID across launches', () => {
  const firstId = createInstallIdentity().getInstallId();

  expect(createInstallIdentity().getInstallId()).toBe(firstId);
});

it('has another ID after a reset', () => {
  const identity = createInstallIdentity();
  const firstId = identity.getInstallId();

  identity.resetInstallId();

  expect(identity.getInstallId()).not.toBe(firstId);
});

it('replaces a file that a crash left empty', () => {
  new File(Paths.document, 'install-id').create();

  expect(createInstallIdentity().getInstallId()).toMatch(UUID_PATTERN);
});
