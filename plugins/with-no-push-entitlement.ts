import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the `aps-environment` entitlement that expo-notifications and expo-widgets add.
 * Mods run in reverse order, so this plugin must be first in `plugins`.
 */
const withNoPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withNoPushEntitlement;
