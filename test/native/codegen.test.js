import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {codegenConfig} from '../../package.json';
import {KOTLIN, absolute, captures, filesIn, read} from './projectFiles';

const kotlin = read(`${KOTLIN}/widget/DeadlineWidgetModule.kt`);
const objectiveC = read('ios/Sumizumi/DeadlineWidgetModule.mm');
const oneLine = text => text.replace(/\s+/g, ' ');

let project;
const generated = name =>
  read(filesIn(project).find(file => file.endsWith(name)));

// A project that holds only the spec spares generating every library's code too.
beforeAll(() => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), 'sumizumi-codegen-'));
  const {jsSrcsDir} = codegenConfig;
  fs.cpSync(absolute(jsSrcsDir), path.join(project, jsSrcsDir), {
    recursive: true,
  });
  fs.writeFileSync(
    path.join(project, 'package.json'),
    JSON.stringify({name: 'spec', codegenConfig}),
  );
  execFileSync(process.execPath, [
    absolute('node_modules/react-native/scripts/generate-codegen-artifacts.js'),
    `--path=${project}`,
    `--outputPath=${project}`,
    '--targetPlatform=all',
    '--source=library',
  ]);
});

afterAll(() => fs.rmSync(project, {recursive: true}));

test('Kotlin overrides exactly the generated methods', () => {
  const signatures = captures(
    generated('NativeDeadlineWidgetSpec.java'),
    /abstract void (.+);/g,
  ).map(java => java.replace(/(\w+) (\w+)/g, '$2: $1'));

  expect(signatures).toHaveLength(2);
  expect(captures(kotlin, /override fun (.+) \{/g)).toEqual(signatures);
  expect(kotlin).toContain(': NativeDeadlineWidgetSpec(');
  expect(kotlin).toContain(
    `package ${codegenConfig.android.javaPackageName}\n`,
  );
});

test('Objective-C++ implements the generated protocol', () => {
  const headerPath = `${codegenConfig.name}/${codegenConfig.name}.h`;
  const header = generated(headerPath);
  const [, protocol, body] = header.match(/@protocol (\w+)(.+?)@end/s);
  const signatures = captures(oneLine(body), /(- \(.+?);/g);

  expect(signatures).toHaveLength(2);
  expect(captures(oneLine(objectiveC), /(- \(void\).+?) \{/g)).toEqual(
    signatures,
  );
  expect(objectiveC).toContain(`#import <${headerPath}>`);
  expect(objectiveC).toContain(`NSObject <${protocol}>`);
  expect(objectiveC).toContain(
    `::${header.match(/JSI_EXPORT (\w+)/)[1]}>(params)`,
  );
});

test('both phones register the module under the name that the spec asks for', () => {
  const [, name] = generated('NativeDeadlineWidgetSpec.java').match(
    /NAME = "(\w+)"/,
  );

  expect(objectiveC).toContain(`return @"${name}";`);
  expect(objectiveC).toContain(
    `@implementation ${codegenConfig.ios.modulesProvider[name]}\n`,
  );
  expect(read(`${KOTLIN}/MainApplication.kt`)).toContain(
    'add(DeadlineWidgetPackage())',
  );
});

test('Objective-C++ calls the selectors that Swift exports', () => {
  const called = captures(objectiveC, /\[SnapshotWriter (.+?)\]/g).map(call =>
    call.replace(/:\S+ ?/g, ':'),
  );

  expect(called).toHaveLength(2);
  expect(
    captures(read('ios/Sumizumi/SnapshotWriter.swift'), /@objc\((.+)\)/g),
  ).toEqual(['SnapshotWriter', ...called]);
});
