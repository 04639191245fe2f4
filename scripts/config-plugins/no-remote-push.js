const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always asks for remote push, and the app's notifications are all local.
 * List this plugin first: the first one listed has the last word.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
