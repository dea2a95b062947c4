import {phoneWidget} from '../../src/services/widget/phoneWidget';
import NativeDeadlineWidget from '../../src/services/widget/specs/NativeDeadlineWidget';

jest.mock('../../src/services/widget/specs/NativeDeadlineWidget', () => ({
  writeSnapshot: jest.fn(),
  clearSnapshot: jest.fn(),
}));

const snapshot = {
  version: 1,
  item: null,
  labels: {empty: '今後の期限はありません'},
};

beforeEach(() => jest.resetAllMocks());

test('hands the snapshot to the phone as JSON', async () => {
  await phoneWidget.write(snapshot);

  const [json] = NativeDeadlineWidget.writeSnapshot.mock.lastCall;
  expect(JSON.parse(json)).toEqual(snapshot);
});

test('clears the snapshot without writing another', async () => {
  await phoneWidget.clear();

  expect(NativeDeadlineWidget.clearSnapshot).toHaveBeenCalledTimes(1);
  expect(NativeDeadlineWidget.writeSnapshot).not.toHaveBeenCalled();
});

test('passes on the phone’s failures', async () => {
  const failure = new Error('not saved');
  NativeDeadlineWidget.writeSnapshot.mockRejectedValue(failure);
  NativeDeadlineWidget.clearSnapshot.mockRejectedValue(failure);

  await expect(phoneWidget.write(snapshot)).rejects.toBe(failure);
  await expect(phoneWidget.clear()).rejects.toBe(failure);
});
