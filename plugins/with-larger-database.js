const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage's default of 6 MB holds about 70 records of 200 photos. The
// value is a maximum, and allocates nothing.
const DATABASE_SIZE_MB = 1024;

function setDatabaseSize(config) {
    config.modResults =
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            config.modResults,
            'AsyncStorage_db_size_in_MB',
            String(DATABASE_SIZE_MB),
        );

    return config;
}

/** Raises the size limit of AsyncStorage's SQLite database on Android. */
module.exports = function withLargerDatabase(config) {
    return withGradleProperties(config, setDatabaseSize);
};
