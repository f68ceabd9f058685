import { describe, expect, it } from 'vitest';
import { readProductionConfig } from '../config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'mysql://metier@db.example.com/metier',
  MODEL_BASE_URL: 'https://model.example.com/v1',
  MODEL_NAME: 'counselor',
};

function createConfigError(...problems) {
  return new Error(['Invalid configuration:', ...problems].join('\n  '));
}

describe('readProductionConfig', () => {
  it('names every missing variable', () => {
    expect(() => readProductionConfig({})).toThrow(
      createConfigError(
        'DATABASE_URL: is required',
        'MODEL_BASE_URL: is required',
        'MODEL_NAME: is required',
      ),
    );
  });

  it('names MAIL_FROM beside the others when SMTP_URL is set', () => {
    const environment = { ...ENVIRONMENT, MODEL_NAME: ' ', SMTP_URL: 'smtps://mail.example.com' };

    expect(() => readProductionConfig(environment)).toThrow(
      createConfigError('MODEL_NAME: is required', 'MAIL_FROM: is required'),
    );
  });

  it('applies the defaults to unset and empty variables', () => {
    expect(readProductionConfig({ ...ENVIRONMENT, PORT: '', SMTP_URL: '' })).toMatchObject({
      HOST: '0.0.0.0',
      PORT: 3000,
      TRUST_PROXY_HOPS: 0,
      AUTH_MAX_REQUESTS_PER_WINDOW: 100,
    });
  });

  it('removes whitespace around a value, such as the line break of a secret file', () => {
    const environment = { ...ENVIRONMENT, MODEL_API_KEY: 'key\n', DATABASE_TLS: 'false ' };

    expect(readProductionConfig(environment)).toMatchObject({
      MODEL_API_KEY: 'key',
      DATABASE_TLS: false,
    });
  });

  it.each([
    ['DATABASE_URL', 'postgres://db.example.com/metier'],
    ['DATABASE_TLS', 'maybe'],
    ['MODEL_BASE_URL', 'model.example.com'],
    ['PORT', '65536'],
    ['TRUST_PROXY_HOPS', 'true'],
    ['AUTH_MAX_REQUESTS_PER_WINDOW', '0'],
    ['SMTP_URL', 'https://mail.example.com'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => readProductionConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name}: `);
  });

  it('refuses a DATABASE_URL without a database and does not quote its password', () => {
    const environment = { ...ENVIRONMENT, DATABASE_URL: 'mysql://metier:secret@db.example.com' };

    expect(() => readProductionConfig(environment)).toThrow(
      createConfigError(
        'DATABASE_URL: must name a database, as in mysql://user:password@host/metier',
      ),
    );
  });
});
