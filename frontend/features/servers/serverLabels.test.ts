import { createI18n } from '../../locales/i18n';
import { formatUptime, getPlayerName } from './serverLabels';

const { t } = createI18n('en');

it.each([
  [59, '0 min'],
  [3660, '1 h 1 min'],
  [190_800, '2 d 5 h'],
])('formats an uptime of %d seconds as "%s"', (uptimeSeconds, expectedLabel) => {
  expect(formatUptime(t, uptimeSeconds)).toBe(expectedLabel);
});

it('uses the account name for a player without a character name', () => {
  expect(getPlayerName({ name: '', accountName: 'ash99', userId: 'steam_1' })).toBe('ash99');
});
