const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's AsyncStorage refuses writes past 6 MB by default, and ten years of notes take up to 13 MB. */
module.exports = (config, { megabytes }) =>
    withGradleProperties(config, (mod) => {
        mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            mod.modResults,
            'AsyncStorage_db_size_in_MB',
            String(megabytes),
        );
        return mod;
    });
