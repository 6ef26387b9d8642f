const { join } = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

/**
 * Takes Android permissions out of release builds only. Gradle gives this manifest the last word over the app's
 * and every library's, while `android.blockedPermissions` would strip debug builds too.
 * @type {import('expo/config-plugins').ConfigPlugin<string[]>}
 */
module.exports = (config, permissions) =>
  withDangerousMod(config, [
    'android',
    async (android) => {
      const path = join(android.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await AndroidConfig.Manifest.writeAndroidManifestAsync(path, {
        manifest: {
          $: {
            'xmlns:android': 'http://schemas.android.com/apk/res/android',
            'xmlns:tools': 'http://schemas.android.com/tools',
          },
          'uses-permission': permissions.map((name) => ({
            $: { 'android:name': name, 'tools:node': 'remove' },
          })),
        },
      });
      return android;
    },
  ]);
