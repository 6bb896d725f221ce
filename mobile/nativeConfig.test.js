import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import frenchTexts from './locales/fr.json';
import packageJson from './package.json';
import { DARK_COLORS, LIGHT_COLORS } from './src/theme/colors';

const APP_DIRECTORY = path.dirname(require.resolve('./app.json'));
const PERMISSION_PATTERN = /<uses-permission\s+android:name="([\w.]+)"/g;
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  // The share sheet's Save Image and Save Video need it.
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Returns the app's config, with the native files that its plugins would write. */
function introspectConfig() {
  const cliArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(execFileSync(process.execPath, cliArguments, { cwd: APP_DIRECTORY, env }));
}

const config = introspectConfig();
const { ios, android } = config._internal.modResults;

function listLibraryPermissions(packageName) {
  return ['node_modules', '../node_modules']
    .map((directory) =>
      path.join(APP_DIRECTORY, directory, packageName, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map(([, name]) => name);
}

/** Merges the app's manifest with those of its npm dependencies, as Gradle does. */
function listAndroidPermissions() {
  const names = new Set(Object.keys(packageJson.dependencies).flatMap(listLibraryPermissions));
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') {
      names.delete(attributes['android:name']);
    } else {
      names.add(attributes['android:name']);
    }
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

function findResource(resources, name) {
  return resources.find((resource) => resource.$.name === name);
}

it('turns off the Reanimated flag that hides a sheet after a pause', () => {
  expect(packageJson.reanimated.staticFeatureFlags.FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS).toBe(false);
});

it('has the same bundle id on both platforms', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'app.tamis.mobile',
    'app.tamis.mobile',
  ]);
});

it('has a file for each icon', () => {
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
  const iconPaths = [config.icon, foregroundImage, monochromeImage];

  expect(iconPaths.filter((iconPath) => !existsSync(path.join(APP_DIRECTORY, iconPath)))).toEqual([]);
});

describe('iOS', () => {
  it('registers the link scheme', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('tamis');
  });

  it('declares only the permissions in use', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    // A development build connects to Metro over the local network.
    expect(new Set(keys)).toEqual(new Set([...USAGE_DESCRIPTION_KEYS, 'NSLocalNetworkUsageDescription']));
  });

  it.each(USAGE_DESCRIPTION_KEYS)('has its own %s in both languages', (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Tamis (uses|opens) /);
    expect(frenchTexts.ios[key]).toMatch(/^Tamis (utilise|accède) /);
  });

  it('declares no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('uses the scene life cycle, which iOS 27 requires', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('has the push entitlement', () => {
    expect(ios.entitlements).toHaveProperty('aps-environment');
  });
});

describe('Android', () => {
  it('registers the link scheme', () => {
    const intentFilters = android.manifest.manifest.application[0].activity[0]['intent-filter'];

    expect(intentFilters.flatMap(({ data }) => data)).toContainEqual({ $: { 'android:scheme': 'tamis' } });
  });

  it('declares only the permissions in use', () => {
    expect(listAndroidPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      // expo-screen-capture registers a callback at launch, which throws without it.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('wraps text by glyph advances, as React Native measures it', () => {
    const styles = android.styles.resources.style;
    const theme = findResource(styles, 'AppTheme');
    const textViewStyle = findResource(styles, 'AppTextView');

    expect(findResource(theme.item, 'android:textViewStyle')._).toBe('@style/AppTextView');
    expect(findResource(textViewStyle.item, 'android:useBoundsForWidth')._).toBe('false');
  });

  it('gives its theme an accent colour', () => {
    const theme = findResource(android.styles.resources.style, 'AppTheme');

    expect(findResource(theme.item, 'colorAccent')._).toBe('@color/colorAccent');
  });

  it.each([
    ['colors', LIGHT_COLORS.link],
    ['colorsNight', DARK_COLORS.link],
  ])("takes the accent of %s from the app's theme", (resourceName, expectedColor) => {
    expect(findResource(android[resourceName].resources.color, 'colorAccent')._).toBe(expectedColor);
  });
});
