import { getHeroTitleLayout } from './heroTitleLayout';

it.each([
  ['Anubis', 168, { variant: 'title', isStacked: false }],
  ['Jormuntide', 130, { variant: 'subtitle', isStacked: false }],
  ['Meteoritenfragment', 168, { variant: 'subtitle', isStacked: true }],
  ['Meteoritenfragment', 278, { variant: 'subtitle', isStacked: false }],
  ['アサルトライフルのレジェンダリー設計図', 168, { variant: 'subtitle', isStacked: false }],
])('lays out %s in %d points as %j', (title, availableWidth, expectedLayout) => {
  expect(getHeroTitleLayout(title, availableWidth)).toEqual(expectedLayout);
});
