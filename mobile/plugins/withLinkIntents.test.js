import { execFileSync } from 'node:child_process';
import path from 'node:path';
import withLinkIntents from './withLinkIntents';

const TEMPLATE_PATH = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');
const ACTIVITY_PATH = 'package/android/app/src/main/java/com/helloworld/MainActivity.kt';

let activitySource;

// Applies the plugin to the activity of the project template that `expo prebuild` uses.
beforeAll(async () => {
  const contents = execFileSync('tar', ['-xzOf', TEMPLATE_PATH, ACTIVITY_PATH], { encoding: 'utf8' });
  const { mainActivity } = withLinkIntents({}).mods.android;
  const { modResults } = await mainActivity({ modRequest: {}, modResults: { contents } });
  activitySource = modResults.contents;
});

it('adds onNewIntent as a method of the activity', () => {
  expect(activitySource).toMatch(/class MainActivity.+fun onNewIntent.+setIntent\(intent\).+fun onCreate/s);
});

it('clears a replayed link before React Native starts', () => {
  expect(activitySource).toMatch(/fun onCreate.+intent\.data = null.+super\.onCreate/s);
});
