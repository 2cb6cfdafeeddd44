const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** On Android, AsyncStorage holds 6 MB in all unless this is raised. It is a ceiling, and takes no room by itself. */
module.exports = (config) =>
    withGradleProperties(config, (gradle) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradle.modResults,
            'AsyncStorage_db_size_in_MB',
            '2000',
        );
        return gradle;
    });
