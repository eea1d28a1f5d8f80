import { DEFAULT_LANGUAGE, LANGUAGES, t, type Language } from '@halto/contract';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_NAME, speakOneOf } from '../src/language';
import { mobileDir } from './project';

const RESOURCES = 'android/app/src/main/res';
const NOTE = '<!-- Written by `npm run native:sync`. -->';

function xmlText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function androidXml(root: string, children: string[], attributes = ''): string {
  const body = children.map(child => `    ${child}\n`).join('');
  return `${NOTE}\n<${root}${attributes}>\n${body}</${root}>\n`;
}

/** Outside double quotes, Android refuses an apostrophe. */
export function androidString(name: string, text: string): string {
  return `<string name="${name}">${xmlText(JSON.stringify(text))}</string>`;
}

/** What iOS shows in its own dialogs, by the key in Info.plist. */
function iosTexts(language: Language): Record<string, string> {
  speakOneOf([language]);

  return {
    CFBundleDisplayName: APP_NAME,
    CFBundleName: APP_NAME,
    NSLocationAlwaysAndWhenInUseUsageDescription: t('phone.permissions.always'),
    NSLocationWhenInUseUsageDescription: t('phone.permissions.whileUsing'),
  };
}

/** Laid out as Xcode writes it, so that a build leaves it alone. */
function stringCatalogue(): string {
  const strings = Object.keys(iosTexts(DEFAULT_LANGUAGE)).map(key => {
    const units = [...LANGUAGES]
      .sort()
      .map(language => [
        language,
        { stringUnit: { state: 'translated', value: iosTexts(language)[key] } },
      ]);
    return [key, { extractionState: 'manual', localizations: Object.fromEntries(units) }];
  });
  const catalogue = {
    sourceLanguage: DEFAULT_LANGUAGE,
    strings: Object.fromEntries(strings),
    version: '1.0',
  };

  return JSON.stringify(catalogue, null, 2).replace(/^( *"\w+"):/gm, '$1 :');
}

export function withPlistValues(plist: string, values: Record<string, string | string[]>): string {
  const element = (value: string | string[]): string =>
    Array.isArray(value)
      ? `<array>\n${value.map(item => `\t\t${element(item)}\n`).join('')}\t</array>`
      : `<string>${xmlText(value)}</string>`;

  return Object.entries(values).reduce((text, [key, value]) => {
    const place = new RegExp(`(?<=<key>${key}</key>\\s*)<(string|array)>.*?</\\1>`, 's');
    if (!place.test(text)) throw new Error(`Info.plist has no ${key}.`);

    return text.replace(place, () => element(value));
  }, plist);
}

export function readNative(path: string): string {
  const file = join(mobileDir, path);
  return existsSync(file) ? readFileSync(file, 'utf8').replaceAll('\r\n', '\n') : '';
}

/** The files that lag behind the app's name or the catalogues, as they should read. */
export function staleNativeFiles(): [path: string, content: string][] {
  return Object.entries({
    [`${RESOURCES}/values/strings.xml`]: androidXml('resources', [
      androidString('app_name', APP_NAME),
    ]),
    [`${RESOURCES}/xml/locale_config.xml`]: androidXml(
      'locale-config',
      LANGUAGES.map(language => `<locale android:name="${language}" />`),
      ' xmlns:android="http://schemas.android.com/apk/res/android"',
    ),
    'ios/Halto/InfoPlist.xcstrings': stringCatalogue(),
    'ios/Halto/Info.plist': withPlistValues(readNative('ios/Halto/Info.plist'), {
      ...iosTexts(DEFAULT_LANGUAGE),
      CFBundleLocalizations: LANGUAGES,
    }),
    'ios/Halto.xcodeproj/project.pbxproj': readNative(
      'ios/Halto.xcodeproj/project.pbxproj',
    ).replace(
      /(?<=knownRegions = \(\n)(.*,\n)+/,
      [...LANGUAGES, 'Base'].map(region => `\t\t\t\t${region},\n`).join(''),
    ),
  }).filter(([path, content]) => readNative(path) !== content);
}
