/** An object, a list or a block of code. */
export interface Scope {
  parent?: Scope;
  /** The name it stands under in its parent. */
  key: string;
  isList: boolean;
  /** Plain values by lower-case key. A list of strings gives its first. */
  fields: Map<string, string>;
}

export interface Literal {
  value: string;
  key: string;
  scope: Scope;
}

const MAX_FIELDS = 60;

const COMMENT = /\/\*[^]*?(?:\*\/|$)|\/\/.*/;
const PATTERN = /(?=\/)(?<=(?:[(,=:[!&|?{;]|return) ?)\/(?:[^/\\\n[]|\\.|\[(?:[^\]\\\n]|\\.){0,100}\]){1,200}\/|\\./;
// Closing quotes are optional, so that broken input is still read in one pass.
const STRING = /"[^"\\\n]*(?:\\.[^"\\\n]*)*"?|'[^'\\\n]*(?:\\.[^'\\\n]*)*'?|`[^`]*`?/;
const WORD_OR_SIGN = /[\w$.]+|[{}[\]:=,;+?)]/;
const TOKEN = new RegExp([COMMENT, PATTERN, STRING, WORD_OR_SIGN].map(({ source }) => source).join('|'), 'g');

const unquote = (token: string) =>
  token
    .slice(1, -1)
    .replace(/\\(u[\da-fA-F]{4}|x[\da-fA-F]{2}|.)/g, (_, escape: string) =>
      escape.length > 1 ? String.fromCharCode(parseInt(escape.slice(1), 16)) : escape.replace(/[nrt]/, '\n'),
    );

/**
 * The whole string literals of JSON or JavaScript, each with its place. Nothing is evaluated, and the text
 * may be cut short at either end.
 */
export function literalsOf(text: string): Literal[] {
  const literals: Literal[] = [];
  let scope: Scope = { key: '', isList: false, fields: new Map() };
  let key = '';
  let value = '';
  let previous = '';
  let justAdded = false;

  for (const [token] of text.matchAll(TOKEN)) {
    const first = token.charAt(0);
    if ('/\\'.includes(first)) continue;
    // That string turns out to be a key, or one piece of a longer string.
    if (justAdded && (first === '+' || (first === ':' && key !== '?'))) literals.pop();
    justAdded = false;

    if ('{['.includes(first)) {
      scope = { parent: scope, key, isList: first === '[', fields: new Map() };
      key = '';
    } else if ('}],;)'.includes(first)) {
      if ('}]'.includes(first)) scope = scope.parent ?? scope;
      key = '';
    } else if (first === '?') key = first;
    else if (first === '=' || (first === ':' && key !== '?')) key = value.slice(-60);
    else if (!':+'.includes(first)) {
      const isString = '"\'`'.includes(first);
      value = isString ? unquote(token) : token;
      const [owner, name] = scope.isList ? [scope.parent, scope.key] : [previous === ':' ? scope : undefined, key];
      const field = name.toLowerCase();
      if (
        (isString || /^(\d|true$)/.test(value)) &&
        owner &&
        owner.fields.size < MAX_FIELDS &&
        !owner.fields.has(field)
      ) {
        owner.fields.set(field, value);
      }
      justAdded = isString && previous !== '+';
      if (justAdded) literals.push({ value, key, scope });
    }
    previous = first;
  }
  return literals;
}

export function fieldOf(scope: Scope, name: RegExp): string | undefined {
  for (const [key, value] of scope.fields) if (name.test(key)) return value;
  return undefined;
}
