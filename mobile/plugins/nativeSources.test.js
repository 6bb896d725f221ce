import { execFileSync } from 'node:child_process';
import path from 'node:path';
import withLinkIntents from './withLinkIntents';
import withSceneLifecycle from './withSceneLifecycle';

const TEMPLATE_PATH = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');

/** Resolves to the file at `filePath` in Expo's project template, as `editSource`, a plugin's mod, leaves it. */
async function applyMod(editSource, filePath) {
  const contents = execFileSync('tar', ['-xzOf', TEMPLATE_PATH, `package/${filePath}`], { encoding: 'utf8' });
  const { modResults } = await editSource({ modRequest: {}, modResults: { contents } });
  return modResults.contents;
}

describe('withLinkIntents', () => {
  let source;

  beforeAll(async () => {
    const { mainActivity } = withLinkIntents({}).mods.android;
    source = await applyMod(mainActivity, 'android/app/src/main/java/com/helloworld/MainActivity.kt');
  });

  it('adds onNewIntent as a method of the activity', () => {
    expect(source).toMatch(/class MainActivity.+fun onNewIntent.+setIntent\(intent\).+fun onCreate/s);
  });

  it('clears a replayed link before React Native starts', () => {
    expect(source).toMatch(/fun onCreate.+intent\.data = null.+super\.onCreate/s);
  });
});

describe('withSceneLifecycle', () => {
  const { appDelegate, infoPlist } = withSceneLifecycle({ _internal: { projectRoot: '.' } }).mods.ios;
  let source;

  beforeAll(async () => {
    source = await applyMod(appDelegate, 'ios/HelloWorld/AppDelegate.swift');
  });

  it("declares Expo's scene delegate", async () => {
    const { modResults } = await infoPlist({ modRequest: {}, modResults: {} });

    expect(modResults.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('makes the app delegate provide its factory', () => {
    expect(source).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {');
  });

  it('leaves starting React Native to the scene delegate', () => {
    expect(source).not.toContain('startReactNative');
  });
});
