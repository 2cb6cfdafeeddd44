const path = require('node:path');

const PORTS = ['speech', 'video', 'push'];

/**
 * The module behind each `@ports/<name>` import: the real adapter, unless LEEWARD_<NAME>_PORT names another by its path
 * from the repository's root. The choice is made while bundling, so a release holds no stand-in.
 */
const portModules = new Map(
    PORTS.map((name) => [
        `@ports/${name}`,
        path.resolve(__dirname, '..', process.env[`LEEWARD_${name.toUpperCase()}_PORT`] || `mobile/adapters/${name}`),
    ]),
);

module.exports = { portModules };
