const fs = require('node:fs');
const path = require('node:path');

/** The settings are in app.json. This only stops a store build that lacks something. */
module.exports = ({ config }) => {
  if (process.env.STORE_RELEASE !== '1') return config;
  const lacking = [
    !fs.existsSync(path.join(__dirname, 'assets/basemap/streets.db')) &&
      'the street map: run "npm run basemap"',
    !config.extra.privacyPolicyUrl && 'a privacy policy: set extra.privacyPolicyUrl in app.json',
  ].filter(Boolean);
  if (lacking.length > 0) throw new Error(`A store release needs ${lacking.join('; and ')}.`);
  return config;
};
