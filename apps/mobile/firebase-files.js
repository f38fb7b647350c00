const { existsSync } = require('node:fs');
const { join } = require('node:path');

/** @param {string} name */
const ifPresent = (name) => (existsSync(join(__dirname, name)) ? `./${name}` : undefined);

/** Firebase's config files. A platform without its file is built without Firebase. */
module.exports = {
  ios: ifPresent('GoogleService-Info.plist'),
  android: ifPresent('google-services.json'),
};
