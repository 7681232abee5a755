import { compact } from 'es-toolkit/array/compact';
import { attempt } from 'es-toolkit/util/attempt';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { Inbox, IncomingFile } from '../../ports/inbox';

type Handover = Pick<IncomingFile, 'writeTo' | 'release'>;

/** The names of the copies that are being imported. iOS keeps them distinct. */
const underWay = new Set<string>();

const isTaken = (copy: File) => underWay.has(copy.name) || !copy.exists;

/** iOS has copied the file into the app already. */
function ownCopy(link: string): Handover {
  const copy = new File(link);
  underWay.add(copy.name);
  return {
    async release() {
      underWay.delete(copy.name);
      if (copy.exists) copy.delete();
    },
  };
}

/** Android lets the app read the other app's file. */
const lent = (link: string): Handover => ({
  async writeTo(uri) {
    const target = new File(uri);
    await new File(link).copy(target, { overwrite: true });
    // `copy` takes nothing from an app that answers through a pipe. The older call reads it as a stream.
    if (target.size === 0 && new File(link).size > 0) await copyAsync({ from: link, to: uri });
  },
  release: () => Promise.resolve(),
});

const handoverOf = (link: string) => (Platform.OS === 'ios' ? ownCopy : lent)(link);

function takeFileAt(link: string | null): IncomingFile | null {
  // On Android a file: link could name one of this app's private files.
  if (!link || !(Platform.OS === 'ios' ? /^file:.*Inbox\/[^/]+$/ : /^content:/).test(link)) return null;
  // Or the next screen to be made would be handed it again.
  clearInitialURL();
  if (Platform.OS === 'ios' && isTaken(new File(link))) return null;
  const lastPart = link.replace(/[?#].*/, '').replace(/.*\//, '');
  const [, name] = attempt(() => decodeURIComponent(lastPart));
  const [, details] = attempt(() => {
    const file = new File(link);
    return file.exists ? { mimeType: file.type || null, sizeBytes: file.size } : null;
  });
  return { link, name: name ?? lastPart, mimeType: null, sizeBytes: null, ...details, ...handoverOf(link) };
}

/** iOS gives the link of only the last of several files, and none for those that an interrupted run left. */
function launchLinks(): (string | null)[] {
  if (Platform.OS !== 'ios') return [getLinkingURL()];
  const folder = new Directory(`${Paths.document.uri}Inbox/`);
  return folder.exists ? folder.list().map(({ uri }) => uri) : [];
}

export const inbox: Inbox = {
  async pick() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return (assets ?? []).map(({ uri, name, mimeType = null, size = null }) => ({
      link: uri,
      name,
      mimeType,
      sizeBytes: size,
      ...handoverOf(uri),
    }));
  },

  launchFiles: async () => compact(launchLinks().map(takeFileAt)),

  onOpened(listener) {
    addEventListener('url', ({ url }) => {
      const file = takeFileAt(url);
      if (file) listener(file);
    });
  },
};
