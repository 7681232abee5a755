import { t } from 'i18next';
import type { NameProblem } from './fileError';

const MAX_FOLDER_CHARACTERS = 64;
const MAX_FILE_BYTES = 255;

type NameOf = 'file' | 'folder';

/** Control characters, and the marks that would show "gpj.exe" as "exe.jpg". */
const INVISIBLE = /[\p{Cc}\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const EXTENSION = /\.(?=\d*[a-z])[a-z\d]{1,8}$/i;
const COUNTER = / \((\d{1,3})\)$/;

const encoder = new TextEncoder();

const fits = (name: string, of: NameOf) =>
  of === 'file' ? encoder.encode(name).length <= MAX_FILE_BYTES : [...name].length <= MAX_FOLDER_CHARACTERS;

export const tidyName = (name: string) => name.replace(INVISIBLE, '').normalize('NFC').trim();

/** Two names with the same key cannot share a folder. */
export const nameKey = (name: string) => name.normalize('NFC').toLowerCase();

/** "clip.final.MP4" has the stem "clip.final" and the extension ".MP4". ".profile" and "Take 1.2" have none. */
export function splitName(name: string): { stem: string; extension: string } {
  const dot = name.search(EXTENSION);
  return dot > 0 ? { stem: name.slice(0, dot), extension: name.slice(dot) } : { stem: name, extension: '' };
}

function shorten(stem: string, ending: string, of: NameOf): string {
  if (fits(stem + ending, of)) return stem + ending;
  const characters = [...stem].slice(0, MAX_FILE_BYTES);
  while (!fits(characters.join('') + ending, of)) characters.pop();
  return characters.join('').trimEnd() + ending;
}

/** The rule that a typed name breaks. */
export function nameProblem(name: string, of: NameOf): NameProblem | null {
  if (/^\.*$/.test(name)) return 'emptyName';
  if (/[/:]/.test(name)) return 'forbiddenCharacter';
  return fits(name, of) ? null : `${of}NameTooLong`;
}

/** Makes the name that came with a file, which may be a whole path, keep the rules. */
export function repairName(given: string): string {
  const lastPart = given.split(/[/\\]/).filter(Boolean).at(-1) ?? '';
  const name = tidyName(lastPart).replaceAll(':', '-');
  const { stem, extension } = splitName(nameProblem(name, 'file') === 'emptyName' ? t('files.untitled') : name);
  return shorten(stem, extension, 'file');
}

/** Hands out names that are free in one folder: "clip.mp4", then "clip (2).mp4", "clip (3).mp4". */
export function createNamer(namesInUse: readonly string[]): (wanted: string, of: NameOf) => string {
  const taken = new Set(namesInUse.map(nameKey));
  return (wanted, of) => {
    const { stem, extension } = of === 'file' ? splitName(wanted) : { stem: wanted, extension: '' };
    let count = Number(COUNTER.exec(stem)?.[1] ?? 1);
    let name = wanted;
    while (taken.has(nameKey(name))) name = shorten(stem.replace(COUNTER, ''), ` (${++count})${extension}`, of);
    taken.add(nameKey(name));
    return name;
  };
}

/** For a sentence: a long name loses its middle. */
export function shortName(name: string): string {
  const characters = [...name];
  return characters.length > 48 ? [...characters.slice(0, 32), '…', ...characters.slice(-12)].join('') : name;
}
