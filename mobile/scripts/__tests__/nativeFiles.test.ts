import { nativeProjectProblems } from '../checks/nativeProjects';
import { androidString, withPlistValues } from '../nativeFiles';

test('the native projects are in step with the name and the catalogues', () => {
  expect(nativeProjectProblems()).toEqual([]);
});

test('a new name reaches both home screens and the permission texts of each language', () => {
  jest.resetModules().doMock('../../app.json', () => ({ displayName: 'Lindach mobil' }));
  const stale = Object.fromEntries(jest.requireActual('../nativeFiles').staleNativeFiles());
  const { strings } = JSON.parse(stale['ios/Halto/InfoPlist.xcstrings']);

  expect(Object.keys(stale)).toHaveLength(3);
  expect(stale['android/app/src/main/res/values/strings.xml']).toContain('"Lindach mobil"');
  expect(stale['ios/Halto/Info.plist']).not.toMatch(/<string>.*Halto/);
  expect(strings.NSLocationWhenInUseUsageDescription.localizations).toMatchObject({
    en: { stringUnit: { value: expect.stringMatching(/^Lindach mobil shows/) } },
    de: { stringUnit: { value: expect.stringMatching(/^Lindach mobil zeigt/) } },
  });
});

test('a name stays text in both projects', () => {
  const name = `Bus & Bahn's "<$&>"`;

  expect(androidString('app_name', name)).toBe(
    `<string name="app_name">"Bus &amp; Bahn's \\"&lt;$&amp;>\\""</string>`,
  );
  expect(withPlistValues('<key>Name</key> <string>Old</string>', { Name: name })).toBe(
    `<key>Name</key> <string>Bus &amp; Bahn's "&lt;$&amp;>"</string>`,
  );
  expect(() => withPlistValues('<dict/>', { Name: name })).toThrow('Info.plist has no Name.');
});
