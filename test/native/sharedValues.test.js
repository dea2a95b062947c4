import {name as componentName} from '../../app.json';
import {version} from '../../package.json';
import {HOME_LINK, procedureLink} from '../../src/domain/links';
import {en} from '../../src/i18n/en';
import {ja} from '../../src/i18n/ja';
import {darkPalette, lightPalette} from '../../src/styles/colors';
import {
  ANDROID_MAIN,
  KOTLIN,
  captures,
  read,
  readPlist,
  xmlElements,
} from './projectFiles';

const androidValues = (file, tag) =>
  Object.fromEntries(
    xmlElements(`${ANDROID_MAIN}/res/${file}`, tag).map(value => [
      value.getAttribute('name'),
      value.textContent,
    ]),
  );

const iosStrings = file =>
  Object.fromEntries(
    [...read(`ios/${file}`).matchAll(/^"(.+)" = "(.+)";$/gm)].map(match =>
      match.slice(1),
    ),
  );

describe('the snapshot', () => {
  const [shape] = read('src/domain/widgetSnapshot.ts').match(
    /interface WidgetSnapshot \{.+?\n\}/s,
  );
  // The widgets work out the days left themselves.
  const fields = captures(shape, /^ +(\w+): /gm)
    .filter(field => field !== 'daysLeft')
    .sort();
  const [, formatVersion] = shape.match(/version: (\d+)/);

  test('Swift reads its fields and version', () => {
    const swift = read('ios/SumizumiWidget/WidgetSnapshot.swift');

    expect(captures(swift, /let (\w+): /g).sort()).toEqual(fields);
    expect(swift).toContain(`supportedVersion = ${formatVersion}\n`);
  });

  test('Kotlin reads its fields and version', () => {
    const kotlin = read(`${KOTLIN}/widget/SnapshotStore.kt`);

    expect(captures(kotlin, /json\.\w+\("(\w+)"\)/g).sort()).toEqual(fields);
    expect(kotlin).toContain(`SUPPORTED_VERSION = ${formatVersion}\n`);
  });
});

test('both phones claim the link scheme', () => {
  const [scheme] = HOME_LINK.split(':');
  const [data] = xmlElements(`${ANDROID_MAIN}/AndroidManifest.xml`, 'data');
  const [urlType] = readPlist('ios/Sumizumi/Info.plist').CFBundleURLTypes;

  expect(data.getAttribute('android:scheme')).toBe(scheme);
  expect(urlType.CFBundleURLSchemes).toEqual([scheme]);
});

test.each([
  'ios/SumizumiWidget/DeadlineEntry.swift',
  `${KOTLIN}/widget/DeadlineWidgetViews.kt`,
])('%s opens the links that the app follows', file => {
  expect(captures(read(file), /"(\w+:\/\/.*?)"/g)).toEqual([
    HOME_LINK,
    procedureLink(''),
  ]);
});

test('both phones start the registered component', () => {
  expect(read('ios/Sumizumi/SceneDelegate.swift')).toContain(
    `withModuleName: "${componentName}"`,
  );
  expect(read(`${KOTLIN}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${componentName}"`,
  );
});

test('both phones carry the version in package.json', () => {
  expect(read('ios/Project.xcconfig')).toContain(
    `MARKETING_VERSION = ${version}\n`,
  );
  expect(read('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
});

describe('the native texts', () => {
  const android = {
    en: androidValues('values/strings.xml', 'string'),
    ja: androidValues('values-ja/strings.xml', 'string'),
  };
  const ios = {
    en: iosStrings('SumizumiWidget/en.lproj/Localizable.strings'),
    ja: iosStrings('SumizumiWidget/ja.lproj/Localizable.strings'),
  };

  test.each(Object.entries({android, ios}))(
    'are complete on %s, and worded as in the app',
    (_, texts) => {
      expect(Object.keys(texts.ja)).toEqual(Object.keys(texts.en));
      expect(texts.en.widget_empty).toBe(en.widget.empty);
      expect(texts.ja.widget_empty).toBe(ja.widget.empty);
    },
  );
});

describe.each([
  {theme: 'light', palette: lightPalette, androidFolder: 'values'},
  {theme: 'dark', palette: darkPalette, androidFolder: 'values-night'},
])('the $theme palette', ({theme, palette, androidFolder}) => {
  function iosColor(name) {
    const {colors} = JSON.parse(
      read(`ios/Shared/Brand.xcassets/${name}.colorset/Contents.json`),
    );
    const {red, green, blue} = colors.find(
      ({appearances}) => (appearances?.[0].value ?? 'light') === theme,
    ).color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  }

  test.each([
    ['Header', 'header', palette.header],
    ['GradientStart', 'gradient_start', palette.gradient[0]],
    ['GradientEnd', 'gradient_end', palette.gradient[1]],
    ['OverdueStart', 'overdue_start', palette.overdueGradient[0]],
    ['OverdueEnd', 'overdue_end', palette.overdueGradient[1]],
  ])('gives both phones %s', (iosName, androidName, color) => {
    expect(iosColor(iosName)).toBe(color);
    expect(
      androidValues(`${androidFolder}/colors.xml`, 'color')[androidName],
    ).toBe(color);
  });
});
