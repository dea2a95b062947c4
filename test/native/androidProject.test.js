import path from 'node:path';
import {fonts} from '../../src/styles/typography';
import {
  ANDROID_MAIN,
  KOTLIN,
  captures,
  exists,
  filesIn,
  read,
  xmlElements,
} from './projectFiles';

const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const resourceFiles = filesIn(`${ANDROID_MAIN}/res`).filter(file =>
  file.endsWith('.xml'),
);

function resourcesDefinedBy(file) {
  const [type] = path.basename(path.dirname(file)).split('-');
  if (type === 'values') {
    return xmlElements(file, '*').map(
      value => `${value.tagName}/${value.getAttribute('name')}`,
    );
  }
  return [
    `${type}/${path.parse(file).name}`,
    ...captures(read(file), /@\+(id\/\w+)/g),
  ];
}

test('every resource that is referred to exists', () => {
  const defined = resourceFiles.flatMap(resourcesDefinedBy);
  // Names that start with abc_ are AppCompat's.
  const fromXml = [MANIFEST, ...resourceFiles].flatMap(file =>
    captures(read(file), /@(\w+\/(?!abc_)\w+)/g),
  );
  const fromKotlin = filesIn(KOTLIN)
    .flatMap(file => captures(read(file), /(?<![\w.])R\.(\w+\.\w+)/g))
    .map(name => name.replace('.', '/'));

  expect(fromKotlin).toContain('layout/widget_deadline');
  expect(
    [...fromXml, ...fromKotlin, 'drawable/ic_notification'].filter(
      name => !defined.includes(name),
    ),
  ).toEqual([]);
});

test('every class that the manifest names exists', () => {
  const classes = captures(read(MANIFEST), /android:name="\.(.+?)"/g);

  expect(classes).toContain('widget.DeadlineWidgetProvider');
  expect(
    classes.filter(
      name => !exists(`${KOTLIN}/${name.replaceAll('.', '/')}.kt`),
    ),
  ).toEqual([]);
});

test.each(filesIn(`${ANDROID_MAIN}/res/layout`))(
  '%s uses only views that a widget can inflate',
  file => {
    for (const {tagName} of xmlElements(file, '*')) {
      expect([
        'LinearLayout',
        'FrameLayout',
        'TextView',
        'ImageView',
      ]).toContain(tagName);
    }
  },
);

test('a release drops the network and exact-alarm permissions', () => {
  const permissions = [
    MANIFEST,
    'android/app/src/release/AndroidManifest.xml',
  ].flatMap(file => xmlElements(file, 'uses-permission'));
  const nameOf = permission =>
    permission.getAttribute('android:name').replace('android.permission.', '');
  const removed = permissions
    .filter(each => each.getAttribute('tools:node') === 'remove')
    .map(nameOf);

  expect(removed).toEqual(
    expect.arrayContaining(['INTERNET', 'SCHEDULE_EXACT_ALARM']),
  );
  expect(
    permissions.map(nameOf).filter(name => !removed.includes(name)),
  ).toEqual(['RECEIVE_BOOT_COMPLETED']);
});

test('cloud backup is off', () => {
  const [application] = xmlElements(MANIFEST, 'application');

  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

test.each(Object.values(fonts))('%s is among the assets', family => {
  const [, assets] = read('android/app/build.gradle').match(
    /assets\.srcDir "(.+)"/,
  );

  expect(exists(`android/app/${assets}/fonts/${family}.ttf`)).toBe(true);
});
