import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import fontAwesome from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome.json';
import codePoints from '@assets/fonts/Icons.json';
import icons from '../icons.json';

/** The code points in a TrueType file's first character map, which is of format 4. */
function codePointsIn(font: Buffer) {
  const cmap = font.readUInt32BE(font.indexOf('cmap') + 8);
  const map = cmap + font.readUInt32BE(cmap + 8);
  const listBytes = font.readUInt16BE(map + 6);
  const ends = map + 14;
  const starts = ends + listBytes + 2;
  const found = [];
  // The last range only closes the list.
  for (let at = 0; at < listBytes - 2; at += 2) {
    const end = font.readUInt16BE(ends + at);
    for (let code = font.readUInt16BE(starts + at); code <= end; code++) found.push(code);
  }
  return found;
}

describe('scripts/make-icons.mjs has been run on the present list', () => {
  test('each icon has the code point of its glyph', () => {
    const wanted = Object.entries(icons).map(([name, { glyph }]) => [name, fontAwesome[glyph]]);
    expect(codePoints).toEqual(Object.fromEntries(wanted));
  });

  test('the font holds every icon, and nothing else', () => {
    const held = codePointsIn(readFileSync('assets/fonts/Icons.ttf'));
    expect(new Set(held)).toEqual(new Set(Object.values(codePoints)));
  });
});
