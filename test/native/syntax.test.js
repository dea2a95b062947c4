import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {IOS_FOLDERS, KOTLIN, filesIn, read, xmlElements} from './projectFiles';

registerDynamicLanguage({kotlin, swift});

// The parser repairs some faults by inventing a token, which shows as an empty leaf.
function faultyLines(node) {
  const isFault =
    node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isFault
    ? [node.range().start.line + 1]
    : node.children().flatMap(faultyLines);
}

const iosFiles = IOS_FOLDERS.flatMap(filesIn);

describe.each([
  ['swift', iosFiles.filter(file => file.endsWith('.swift'))],
  ['kotlin', filesIn(KOTLIN)],
])('%s', (language, files) => {
  const faultsIn = source => faultyLines(parse(language, source).root());

  test.each(files)('%s parses', file => {
    expect(faultsIn(read(file))).toEqual([]);
  });

  test('a missing brace is noticed', () => {
    expect(faultsIn(read(files[0]).replace(/\}\s*$/, ''))).not.toEqual([]);
  });
});

test.each(
  [...iosFiles, ...filesIn('android/app/src')].filter(file =>
    /\.(xml|plist|entitlements|xcprivacy|storyboard)$/.test(file),
  ),
)('%s is well formed', file => {
  expect(xmlElements(file, '*').length).toBeGreaterThan(0);
});
