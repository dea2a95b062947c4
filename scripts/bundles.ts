import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';

const OUTPUT = 'build/bundles';

mkdirSync(OUTPUT, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundle = `${OUTPUT}/${platform}.js`;
  execFileSync(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    // As in a release build, where Hermes does the shrinking.
    '--minify=false',
    `--platform=${platform}`,
    `--assets-dest=${OUTPUT}/${platform}`,
    `--bundle-output=${bundle}`,
  ]);
  console.log(`${bundle}: ${statSync(bundle).size} bytes`);
}
