import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { UserError } from '../../src/i18n/user-error';
import { parseMacroFile } from '../../src/macro/file-format/parse-macro-file';
import { parseUiDump } from '../../src/shell/ui-dump';

const PROPERTY_OPTIONS = { seed: 11, numRuns: 400 };
const UI_DUMP = `<?xml version='1.0'?><hierarchy rotation="0"><node text="" class="android.widget.FrameLayout" package="a" bounds="[0,0][1080,2400]">
<node text="A &amp; B" clickable="true" bounds="[0,0][90,90]"/><node text="hunter2" password="true" bounds="[0,90][90,180]"/></node></hierarchy>`;

/** text with up to four of its ranges replaced by syntax characters or removed. */
function createMutations(text) {
  const edit = fc.tuple(
    fc.nat(text.length),
    fc.nat(30),
    fc.constantFrom('', '"', '{', '}', '[', ']', ',', '<', '>', '&', '-1', 'null', '1e999', '\0'),
  );
  return fc
    .array(edit, { minLength: 1, maxLength: 4 })
    .map((edits) =>
      edits.reduce(
        (result, [start, length, inserted]) =>
          result.slice(0, start) + inserted + result.slice(start + length),
        text,
      ),
    );
}

test('a damaged macro file is read or refused with a message for the user', () => {
  const text = readFileSync('test/fixtures/format-1/backup.automator.json', 'utf8');
  fc.assert(
    fc.property(createMutations(text), (damagedText) => {
      try {
        return parseMacroFile(damagedText, 0).macros.length >= 0;
      } catch (error) {
        return error instanceof UserError;
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a damaged UI dump is read or rejected without an exception', () => {
  fc.assert(
    fc.property(
      createMutations(UI_DUMP),
      (damagedDump) => typeof parseUiDump(damagedDump) === 'object',
    ),
    PROPERTY_OPTIONS,
  );
});
