import { createI18n } from '../../locales/i18n';
import { createBroadcastSchema, createShutdownSchema, createUnbanSchema } from './actionForms';

const { t } = createI18n('en');

describe('broadcast', () => {
  it.each([
    ['1 character', 'a'],
    ['200 characters', 'a'.repeat(200)],
    ['200 surrogate pairs', '🥚'.repeat(200)],
  ])('accepts %s', (_description, message) => {
    expect(createBroadcastSchema(t).parse({ message })).toEqual({ message });
  });

  it.each([
    ['no text', ''],
    ['only whitespace', ' \n'],
    ['201 characters', 'a'.repeat(201)],
  ])('rejects %s', (_description, message) => {
    expect(createBroadcastSchema(t).safeParse({ message }).success).toBe(false);
  });
});

describe('shutdown delay', () => {
  it.each([
    ['1', 1],
    ['3600', 3600],
    [' ６０ ', 60],
  ])('accepts %j', (delaySeconds, expectedSeconds) => {
    const request = createShutdownSchema(t).parse({ delaySeconds, message: '' });

    expect(request.delaySeconds).toBe(expectedSeconds);
  });

  it.each(['', '0', '3601', '-5', '1.5', '1e3'])('rejects %j', (delaySeconds) => {
    const { error } = createShutdownSchema(t).safeParse({ delaySeconds, message: '' });

    expect(error?.issues).toMatchObject([{ message: 'Enter a whole number from 1 to 3600.' }]);
  });
});

it('trims a pasted user id', () => {
  expect(createUnbanSchema(t).parse({ userId: ' steam_1\n' })).toEqual({ userId: 'steam_1' });
});
