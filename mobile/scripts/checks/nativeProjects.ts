import { readNative, staleNativeFiles } from '../nativeFiles';

/** Where the projects differ from React Native's template, which an upgrade could bring back. */
const SETTINGS = [
  {
    file: 'ios/Halto/Info.plist',
    holds: /UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/,
    purpose: 'let each screen set its status bar',
  },
  {
    file: 'android/app/src/main/AndroidManifest.xml',
    holds: /android:dataExtractionRules=/,
    purpose: "keep a rider's data from moving to another phone",
  },
  {
    file: 'android/app/src/main/AndroidManifest.xml',
    holds: /android:localeConfig=/,
    purpose: "offer the app's languages",
  },
  {
    file: 'android/gradle.properties',
    holds: /^react\.includeJitpackRepository=false$/m,
    purpose: 'switch JitPack off',
  },
  {
    file: 'android/build.gradle',
    holds: /exclusiveContent.*includeGroup\("app\.notifee"\)/s,
    purpose: "take notifee's core from its own folder alone",
  },
  {
    file: 'android/app/build.gradle',
    holds: /JsAndAssets.*inputs\.files/s,
    purpose: 'bundle anew after a change outside mobile/',
  },
];

export function nativeProjectProblems(): string[] {
  return [
    ...staleNativeFiles().map(([path]) => `${path} is out of date. Run \`npm run native:sync\`.`),
    ...SETTINGS.filter(({ file, holds }) => !holds.test(readNative(file))).map(
      ({ file, purpose }) => `${file} must ${purpose}.`,
    ),
  ];
}
