const { withEntitlementsPlist } = require('expo/config-plugins')

/**
 * Removes the push entitlement that expo-notifications and expo-widgets add.
 * Reminders are local notifications, which do not need it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment']
    return modConfig
  })
