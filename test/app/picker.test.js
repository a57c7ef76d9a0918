import {File} from 'expo-file-system';
import {Platform} from 'react-native';
import {MAX_BYTES} from '../../src/domain/import/limits';
import {launch, shows, tap} from '../support/app';
import {offerFile} from '../support/picker';

beforeEach(launch);
afterEach(() => jest.restoreAllMocks());

test.each([
  ['read', Buffer.from('pane,bread'), 'import-confirm', 1],
  ['unreadable', Buffer.from('caffè,coffee', 'latin1'), 'import-error', 1],
  ['too large to open', Buffer.alloc(MAX_BYTES + 1), 'import-error', 0],
])(
  'a file that is %s leaves no copy, and stays where the learner had it',
  async (_, bytes, outcome, reads) => {
    const read = jest.spyOn(File.prototype, 'bytes');
    const {original, copies} = offerFile('words.csv', bytes);
    await tap('tab-lists', 'lists-add', 'import-file', 'pick-file');
    expect(shows(outcome)).toBe(true);
    expect(read).toHaveBeenCalledTimes(reads);
    // iOS makes one copy whatever the app asks for.
    expect(copies.map(copy => copy.exists)).toEqual(
      Platform.select({ios: [false], android: []}),
    );
    expect(original.exists).toBe(true);
  },
);
