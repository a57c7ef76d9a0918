import fc from 'fast-check';
import {cleanText} from '../../src/domain/text';
import {holds} from '../support/seeded';

test('Latin text is cleaned alike with and without a line end', () => {
  const unit = fc.oneof(
    fc.constant(' '),
    fc.nat(0x310).map(code => String.fromCharCode(code)),
  );
  holds(
    fc.property(fc.string({unit, maxLength: 4}), text => {
      expect(cleanText(text)).toBe(cleanText(`${text}\n`));
    }),
    2000,
  );
});
