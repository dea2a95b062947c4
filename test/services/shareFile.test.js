import {Share} from 'react-native';
import ShareLibrary from 'react-native-share';
import {shareFile as shareOnAndroid} from '../../src/services/files/shareFile.android';
import {shareFile as shareOnIos} from '../../src/services/files/shareFile.ios';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const url = 'file:///cache/a.csv';

test.each([
  [Share.sharedAction, true],
  [Share.dismissedAction, false],
])('iOS reports %s as %s', async (action, shared) => {
  jest.spyOn(Share, 'share').mockResolvedValue({action});
  expect(await shareOnIos(url, 'text/csv')).toBe(shared);
  expect(Share.share).toHaveBeenLastCalledWith({url});
});

test.each([
  [{success: true}, true],
  [{success: false, dismissedAction: true}, false],
])('Android reports %j as %s', async (result, shared) => {
  ShareLibrary.open.mockResolvedValue(result);
  expect(await shareOnAndroid(url, 'text/csv')).toBe(shared);
  expect(ShareLibrary.open).toHaveBeenLastCalledWith({
    url,
    type: 'text/csv',
    failOnCancel: false,
  });
});
