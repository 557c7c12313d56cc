// Extends app.json with the translations of the iOS permission prompt.
const { readdirSync } = require('node:fs');
const path = require('node:path');

const LOCALE_DIRECTORY = path.join(__dirname, 'locales');

function readNativeLocales() {
  const fileNames = readdirSync(LOCALE_DIRECTORY).filter((name) => name.endsWith('.json'));
  const entries = fileNames.map((fileName) => {
    const { permissions } = require(path.join(LOCALE_DIRECTORY, fileName));
    const ios = { NSLocalNetworkUsageDescription: permissions.localNetwork };
    return [path.basename(fileName, '.json'), { ios }];
  });
  return Object.fromEntries(entries);
}

module.exports = ({ config }) => ({ ...config, locales: readNativeLocales() });
