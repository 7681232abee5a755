import { attempt } from 'es-toolkit/util/attempt';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { Inbox, IncomingFile } from '../../ports/inbox';

type Handover = Pick<IncomingFile, 'writeTo' | 'release'>;

/** iOS has copied the file into the app already. */
const ownCopy = (link: string): Handover => ({
  writeTo: async (uri) => new File(link).move(new File(uri), { overwrite: true }),
  async release() {
    const copy = new File(link);
    if (copy.exists) copy.delete();
  },
});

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
  const lastPart = link.replace(/[?#].*/, '').replace(/.*\//, '');
  const [, name] = attempt(() => decodeURIComponent(lastPart));
  const [, details] = attempt(() => {
    const file = new File(link);
    return file.exists ? { mimeType: file.type || null, sizeBytes: file.size } : null;
  });
  return { link, name: name ?? lastPart, mimeType: null, sizeBytes: null, ...details, ...handoverOf(link) };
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

  launchFile: async () => takeFileAt(getLinkingURL()),

  onOpened(listener) {
    addEventListener('url', ({ url }) => {
      const file = takeFileAt(url);
      if (file) listener(file);
    });
  },
};
