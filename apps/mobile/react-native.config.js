const firebaseFiles = require('./firebase-files');

const withoutFile = Object.entries(firebaseFiles).filter(([, file]) => !file);
const unlinked = {
  platforms: Object.fromEntries(withoutFile.map(([platform]) => [platform, null])),
};

module.exports = {
  dependencies:
    withoutFile.length === 0
      ? {}
      : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
