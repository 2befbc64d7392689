const path = require('node:path');

const {
    AndroidConfig,
    withAndroidManifest,
    withDangerousMod,
    XML,
} = require('expo/config-plugins');

const RULES_RESOURCE = 'xml/data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function setBackupAttributes(config) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
        config.modResults,
    );

    application.$['android:allowBackup'] = 'false';
    application.$['android:dataExtractionRules'] = `@${RULES_RESOURCE}`;

    return config;
}

async function writeExtractionRules(config) {
    const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        config.modRequest.projectRoot,
    );
    const exclusions = {
        exclude: STORAGE_DOMAINS.map((domain) => ({
            $: { domain, path: '.' },
        })),
    };

    await XML.writeXMLAsync({
        path: path.join(resourceDirectory, `${RULES_RESOURCE}.xml`),
        xml: {
            'data-extraction-rules': {
                'cloud-backup': exclusions,
                'device-transfer': exclusions,
            },
        },
    });

    return config;
}

/**
 * Keeps the app's data out of cloud backups and device transfers. From Android
 * 12, allowBackup does not cover transfers; only the extraction rules do.
 */
module.exports = function withoutAndroidBackup(config) {
    return withDangerousMod(withAndroidManifest(config, setBackupAttributes), [
        'android',
        writeExtractionRules,
    ]);
};
