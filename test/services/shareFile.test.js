import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {shareFile} from '../../src/services/files/shareFile';

const share = async (name, bytes) => {
  await shareFile({name, mimeType: 'text/csv', bytes: new Uint8Array(bytes)});
  return new File(shareAsync.mock.lastCall[0]);
};

test('the shared file outlasts the sheet, and the next share clears it', async () => {
  const first = await share('a.csv', [1, 2]);
  expect([...(await first.bytes())]).toEqual([1, 2]);
  const second = await share('b.csv', [3]);
  expect([first.exists, second.exists]).toEqual([false, true]);
});

test.each([
  ['../Unit 1/2: città?.csv', '.._Unit 1_2_ città_.csv'],
  ['100% #1.csv', '100% #1.csv'],
])('%s is shared as one file in its own folder', async (name, stored) => {
  const {uri} = await share(name, [1]);
  expect(decodeURIComponent(uri)).toBe(`file:///mock/cache/shared/${stored}`);
});
