/** The environment variables that are written into the phone bundles. See docs/phone-apps.md. */
exports.BUILD_SETTINGS = ['BROLGA_SERVER_URL'];
