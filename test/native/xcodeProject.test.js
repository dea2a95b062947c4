import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import {fonts} from '../../src/styles/typography';
import {exists, filesIn, read, readPlist} from './projectFiles';

const {objects, rootObject} = parse(
  read('ios/Sumizumi.xcodeproj/project.pbxproj'),
);
const project = objects[rootObject];

function pathEntries(id, folder) {
  const {children, path: own = '', sourceTree} = objects[id];
  if (sourceTree !== '<group>' || own === 'Pods') return [];
  const location = path.posix.join(folder, own);
  return children
    ? children.flatMap(child => pathEntries(child, location))
    : [[id, location]];
}
const paths = Object.fromEntries(pathEntries(project.mainGroup, 'ios'));

const resolve = ids => ids.map(id => objects[id]);
const target = name =>
  resolve(project.targets).find(each => each.name === name);
const phases = name => resolve(target(name).buildPhases);
const settings = name =>
  resolve(objects[target(name).buildConfigurationList].buildConfigurations).map(
    ({buildSettings}) => buildSettings,
  );
const builtFiles = (name, kind) =>
  resolve(phases(name).find(({isa}) => isa === `PBX${kind}BuildPhase`).files)
    .flatMap(({fileRef}) => objects[fileRef].children ?? [fileRef])
    .map(id => paths[id]);

test('every object and file that the project refers to is present', () => {
  const ids = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g);

  expect(ids.filter(id => !objects[id])).toEqual([]);
  expect(Object.values(paths).filter(file => !exists(file))).toEqual([]);
});

describe.each(['Sumizumi', 'SumizumiWidget'])('the %s target', name => {
  const files = [`ios/${name}`, 'ios/Shared'].flatMap(filesIn);

  test('compiles its own and the shared sources', () => {
    expect(builtFiles(name, 'Sources').sort()).toEqual(
      files.filter(file => /\.(swift|mm)$/.test(file)).sort(),
    );
  });

  test('bundles its texts, its privacy manifest and the colours', () => {
    expect(builtFiles(name, 'Resources')).toEqual(
      expect.arrayContaining([
        ...files.filter(file => file.endsWith('.strings')),
        `ios/${name}/PrivacyInfo.xcprivacy`,
        'ios/Shared/Brand.xcassets',
      ]),
    );
  });

  test('is entitled to the App Group that holds the snapshot', () => {
    const [, appGroup] = read('ios/Shared/SnapshotStore.swift').match(
      /appGroup = "(.+)"/,
    );
    for (const {CODE_SIGN_ENTITLEMENTS} of settings(name)) {
      expect(readPlist(`ios/${CODE_SIGN_ENTITLEMENTS}`)).toEqual({
        'com.apple.security.application-groups': [appGroup],
      });
    }
  });
});

test('the widget is a WidgetKit extension with an id under the app’s', () => {
  const [app] = settings('Sumizumi');

  expect(target('SumizumiWidget').productType).toBe(
    'com.apple.product-type.app-extension',
  );
  for (const widget of settings('SumizumiWidget')) {
    expect(widget.PRODUCT_BUNDLE_IDENTIFIER).toBe(
      `${app.PRODUCT_BUNDLE_IDENTIFIER}.widget`,
    );
    expect(readPlist(`ios/${widget.INFOPLIST_FILE}`).NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  }
});

test('the app builds the widget and embeds it', () => {
  const PLUG_INS_FOLDER = 13;
  const widget = target('SumizumiWidget');
  const appPhases = phases('Sumizumi');
  const embed = appPhases.find(
    phase => phase.dstSubfolderSpec === PLUG_INS_FOLDER,
  );

  expect(
    resolve(target('Sumizumi').dependencies).map(each => objects[each.target]),
  ).toEqual([widget]);
  expect(resolve(embed.files).map(({fileRef}) => fileRef)).toEqual([
    widget.productReference,
  ]);
  // After the script phases, embedding makes a dependency cycle.
  expect(appPhases.indexOf(embed)).toBeLessThan(
    appPhases.findIndex(({name}) => name?.startsWith('Bundle React Native')),
  );
});

test('the app starts from a scene delegate that it compiles', () => {
  const [scene] = readPlist('ios/Sumizumi/Info.plist')
    .UIApplicationSceneManifest.UISceneConfigurations
    .UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.replace(
    '$(PRODUCT_MODULE_NAME).',
    '',
  );

  expect(builtFiles('Sumizumi', 'Sources')).toContain(
    `ios/Sumizumi/${className}.swift`,
  );
});

test('the app bundles and declares the fonts', () => {
  const names = Object.values(fonts).map(family => `${family}.ttf`);

  expect(builtFiles('Sumizumi', 'Resources')).toEqual(
    expect.arrayContaining(names.map(name => `assets/fonts/${name}`)),
  );
  expect(readPlist('ios/Sumizumi/Info.plist').UIAppFonts.sort()).toEqual(
    ['Feather.ttf', ...names].sort(),
  );
});
