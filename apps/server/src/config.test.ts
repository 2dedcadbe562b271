import { describe, expect, it } from 'vitest';
import { parseServerConfig } from './config';
import { getModelProviderName, parseModelConfig } from './models/model-config';

const ENVIRONMENT = { DATABASE_URL: 'postgres://localhost/test', CORPUS_DIRECTORY: 'corpus' };

describe('config', () => {
  it.each([
    [{ DATABASE_URL: '' }, 'DATABASE_URL is required'],
    [{ CORPUS_DIRECTORY: undefined }, 'CORPUS_DIRECTORY is required'],
    [{ PORT: 'http' }, 'PORT is invalid'],
    [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES is invalid'],
    [{ HASH_SECRET: 'short' }, 'HASH_SECRET is invalid'],
  ])('names the variable in %o', (overrides, message) => {
    expect(() => parseServerConfig({ ...ENVIRONMENT, ...overrides })).toThrow(message);
  });

  it('reads a list with spaces', () => {
    const config = parseServerConfig({ ...ENVIRONMENT, VOICE_LANGUAGES: 'en, bn' });

    expect(config.voiceLanguages).toEqual(['en', 'bn']);
  });

  it('rejects a model address without a protocol', () => {
    expect(() => parseModelConfig('CHAT', { CHAT_MODEL_BASE_URL: 'localhost:8000' })).toThrow(
      'CHAT_MODEL_BASE_URL is invalid',
    );
  });

  it.each([
    ['CHAT_MODEL_EXTRA_BODY', '{store:null}'],
    ['CHAT_MODEL_EXTRA_BODY', '[]'],
    ['CHAT_MODEL_TIMEOUT_SECONDS', '25000'],
  ])('rejects %s=%s', (name, value) => {
    const environment = {
      CHAT_MODEL_BASE_URL: 'https://a.example',
      CHAT_MODEL_NAME: 'name',
      CHAT_MODEL_API_KEY: 'key',
      [name]: value,
    };

    expect(() => parseModelConfig('CHAT', environment)).toThrow(`${name} is invalid`);
  });

  it('names the model hosts when no provider name is set', () => {
    const name = getModelProviderName({
      CHAT_MODEL_BASE_URL: 'https://a.example/v1',
      VISION_MODEL_BASE_URL: 'https://a.example/v1',
      IMAGE_MODEL_BASE_URL: 'https://b.example/v1',
      CHAT_FALLBACK_MODEL_BASE_URL: 'https://c.example/v1',
    });

    expect(name).toBe('a.example, b.example, c.example');
  });
});
