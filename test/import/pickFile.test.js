import {getDocumentAsync} from 'expo-document-picker';
import {pickFile} from '../../src/services/files/pickFile';
import {readAsset} from '../../src/services/files/readAsset.web';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    this.bytes = async () => `bytes of ${uri}`;
  },
}));

test('opens the picker within the tap, and gives null on cancel', async () => {
  getDocumentAsync.mockResolvedValue({canceled: true, assets: null});
  const picking = pickFile();
  expect(getDocumentAsync).toHaveBeenCalledWith({type: '*/*', base64: false});
  expect(await picking).toBeNull();
});

test('reads a phone file by its address', async () => {
  const asset = {name: 'a.csv', size: 3, uri: 'file:///a.csv'};
  getDocumentAsync.mockResolvedValue({canceled: false, assets: [asset]});
  const file = await pickFile();
  expect(file).toMatchObject({name: 'a.csv', size: 3});
  expect(await file.readBytes()).toBe('bytes of file:///a.csv');
});

test('reads a browser file from its contents', async () => {
  const bytes = await readAsset({file: new Blob(['a,b'])});
  expect([...bytes]).toEqual([97, 44, 98]);
});
