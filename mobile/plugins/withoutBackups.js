const withAndroidXml = require('./withAndroidXml');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const nothing = () => ({ exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) });

/** From Android 12, `allowBackup` no longer covers the transfer to a new phone. These rules do. */
module.exports = (config) =>
    withAndroidXml(config, {
        attribute: 'android:dataExtractionRules',
        name: 'data_extraction_rules',
        sourceSets: { main: { 'data-extraction-rules': { 'cloud-backup': nothing(), 'device-transfer': nothing() } } },
    });
