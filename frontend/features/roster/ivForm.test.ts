import { createIvFormSchema } from './ivForm';

const schema = createIvFormSchema('invalid IV');

it('leaves out an empty field and keeps a zero', () => {
  expect(schema.parse({ hp: '0', atk: '100', def: ' ' })).toEqual({ hp: 0, atk: 100 });
});

it('accepts full-width digits', () => {
  expect(schema.parse({ hp: '９０', atk: '', def: '' })).toEqual({ hp: 90 });
});

it.each(['101', '-1', '1.5', '1e1', 'abc'])('rejects %s', (text) => {
  expect(schema.safeParse({ hp: '', atk: text, def: '' }).error?.issues).toMatchObject([
    { path: ['atk'], message: 'invalid IV' },
  ]);
});
