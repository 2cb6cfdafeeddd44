const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

/** Expo's template or a library declares these, for something that Leeward does not do. */
const UNUSED = [
    'ACCESS_WIFI_STATE',
    'READ_CALENDAR',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_CALENDAR',
].map((name) => `android.permission.${name}`);

module.exports = (config) =>
    withEntitlementsPlist(AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED), (plist) => {
        // Every notification is made on the phone, so Apple's push service is not used.
        delete plist.modResults['aps-environment'];
        return plist;
    });
