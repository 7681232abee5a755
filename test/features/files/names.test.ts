import fc from 'fast-check';
import { expect, it } from 'vitest';
import { typeOf } from '../../../src/features/files/kinds';
import { createNamer, nameKey, nameProblem, repairName } from '../../../src/features/files/names';
import '../../../src/i18n';

it.each([
  ['../../x.mp4', 'x.mp4'],
  ['C:\\Users\\me\\y.mp4', 'y.mp4'],
  ['primary:Movies/Trip.mp4', 'Trip.mp4'],
  ['Memo 20:14.aac', 'Memo 20-14.aac'],
  ['  spaced.mp4\r\n', 'spaced.mp4'],
  ['\ufeffmarked.mp4', 'marked.mp4'],
  ['Cafe\u0301.mp4', 'Café.mp4'],
  ['photo\u202egpj.apk', 'photogpj.apk'],
  ['👨‍👩‍👧 100% #1?.mp4', '👨‍👩‍👧 100% #1?.mp4'],
  ['<img src=x>.mp4', '<img src=x>.mp4'],
  ['..', 'Untitled'],
  ['', 'Untitled'],
  [`${'a'.repeat(251)}.mp4`, `${'a'.repeat(251)}.mp4`],
  [`${'🎬'.repeat(100)}.mp4`, `${'🎬'.repeat(62)}.mp4`],
])('repairs %j', (given, name) => expect(repairName(given)).toBe(name));

it.each([
  [['clip.mp4'], 'clip.mp4', 'clip (2).mp4'],
  [['clip.mp4', 'clip (2).mp4'], 'CLIP.MP4', 'CLIP (3).MP4'],
  [['clip (2).mp4'], 'clip (2).mp4', 'clip (3).mp4'],
  [['Heat (1995).mkv'], 'Heat (1995).mkv', 'Heat (1995) (2).mkv'],
  [['Cafe\u0301.mp4'], 'Café.mp4', 'Café (2).mp4'],
  [['a.b.c.3gp'], 'a.b.c.3gp', 'a.b.c (2).3gp'],
  [['Take 1.2'], 'Take 1.2', 'Take 1.2 (2)'],
  [['.profile'], '.profile', '.profile (2)'],
])('beside %j, %j becomes %j', (inUse, wanted, name) => expect(createNamer(inUse)(wanted, 'file')).toBe(name));

it('gives any names, however often they come, distinct names that keep the rules', () => {
  const anyName = fc.string({
    unit: fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(...'./:\\ ')),
    maxLength: 40,
  });
  fc.assert(
    fc.property(fc.array(anyName), (given) => {
      const freeName = createNamer([]);
      const names = [...given, ...given].map((name) => freeName(repairName(name), 'file'));
      expect(new Set(names.map(nameKey)).size).toBe(names.length);
      expect(names.filter((name) => nameProblem(name, 'file'))).toEqual([]);
    }),
  );
});

it.each([
  ['IMG_0001.MOV', null, 'video', 'video/quicktime', '.mov'],
  ['IMG_0002.HEIC', '', 'photo', 'image/heic', '.heic'],
  ['scan.JPEG', null, 'photo', 'image/jpeg', '.jpeg'],
  ['a.b.2019.mkv', 'application/octet-stream', 'video', 'video/x-matroska', '.mkv'],
  ['clip.mp4', null, 'video', 'video/mp4', '.mp4'],
  ['song.flac', null, 'audio', 'audio/x-flac', '.flac'],
  ['song.m4a', 'audio/mpeg', 'audio', 'audio/mp4', '.m4a'],
  ['song.m4a', 'video/mp4', 'audio', 'audio/mp4', '.m4a'],
  ['voice.webm', 'audio/webm;codecs=opus', 'audio', 'audio/webm', '.webm'],
  ['00001.MTS', null, 'video', 'video/mp2t', '.mts'],
  ['1000000034', 'Video/MP4', 'video', 'video/mp4', '.mp4'],
  ['Mr.Big', 'audio/mpeg', 'audio', 'audio/mpeg', '.mp3'],
  ['list.m3u', null, 'other', 'audio/x-mpegurl', '.m3u'],
  ['logo.svg', null, 'other', 'image/svg+xml', '.svg'],
  ['tickets.pdf', null, 'other', 'application/pdf', '.pdf'],
  ['mp4', null, 'other', 'application/octet-stream', ''],
])('takes %j, declared as %j, for %s', (name, declared, kind, mimeType, extension) => {
  expect(typeOf(name, declared)).toEqual({ kind, mimeType, extension });
});
