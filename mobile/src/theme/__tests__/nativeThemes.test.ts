import { readNative } from '../../../scripts/nativeFiles';
import { themes } from '../tokens';

const androidResource = (path: string) => readNative(`android/app/src/main/res/${path}`);

test.each([
  ['values', themes.light],
  ['values-night', themes.dark],
])("the colours in Android's %s are the tokens'", (folder, { colors }) => {
  const entries = androidResource(`${folder}/colors.xml`).matchAll(/name="(\w+)">(.*)</g);
  const native = Object.fromEntries([...entries].map(([, name, hex]) => [name, hex]));

  expect(native).toMatchObject({ primary: colors.primary, page: colors.page });
  expect(colors).toMatchObject(native);
});

test('neither project holds the app to one theme', () => {
  expect(androidResource('values/styles.xml')).toContain('Theme.AppCompat.DayNight');
  expect(readNative('ios/Halto/Info.plist')).not.toContain('UIUserInterfaceStyle');
});
