const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');

/** Writes res/xml/<name>.xml in each source set given, and points an attribute of the application at it. */
module.exports = (config, { attribute, name, sourceSets }) => {
    const withPointer = withAndroidManifest(config, (android) => {
        AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults).$[attribute] = `@xml/${name}`;
        return android;
    });

    return withDangerousMod(withPointer, [
        'android',
        (android) => {
            for (const [sourceSet, content] of Object.entries(sourceSets)) {
                const folder = join(android.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
                mkdirSync(folder, { recursive: true });
                writeFileSync(join(folder, `${name}.xml`), XML.format(content));
            }
            return android;
        },
    ]);
};
