import { createI18n } from '../../locales/i18n';
import { createServerFormSchema, type ServerFormValues } from './serverForm';

const { t } = createI18n('en');
const VALID_VALUES = { name: 'Home', host: 'nas', port: '8212', useTls: false, password: 'secret' };

function parseForm(values: Partial<ServerFormValues>, passwordOrigin: string | null = null) {
  return createServerFormSchema(t, passwordOrigin).safeParse({ ...VALID_VALUES, ...values });
}

it('reports every invalid field at once', () => {
  const { error } = parseForm({ host: '', port: '0', password: '' });

  expect(error?.issues).toMatchObject([
    { path: ['host'] },
    { path: ['port'] },
    { path: ['password'] },
  ]);
});

it('takes the port and scheme from a pasted URL', () => {
  const { data } = parseForm({ host: 'https://nas:8443/v1/api' });

  expect(data?.endpoint).toEqual({ host: 'nas', port: 8443, useTls: true });
});

it('names a server after its host when the name is blank', () => {
  expect(parseForm({ name: ' ' }).data?.name).toBe('nas');
});

it('keeps the spaces in a password', () => {
  expect(parseForm({ password: ' two words ' }).data?.password).toBe(' two words ');
});

it('accepts an empty password while the origin is unchanged', () => {
  expect(parseForm({ password: '' }, 'http://nas:8212').success).toBe(true);
});

it.each([{ host: 'other' }, { port: '9000' }, { useTls: true }])(
  'requires the password again after the change %j',
  (change) => {
    const { error } = parseForm({ ...change, password: '' }, 'http://nas:8212');

    expect(error?.issues).toMatchObject([{ path: ['password'] }]);
  },
);
