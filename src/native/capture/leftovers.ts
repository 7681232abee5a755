import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const SHOTS = 'Shots';
// expo-camera and expo-audio choose these two.
const CACHED_SHOTS = 'Camera';
const RECORDINGS = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';

/** The camera writes to the cache, which the system empties when space runs short. */
export async function moveOutOfCache(uri: string | undefined): Promise<string> {
  if (!uri) throw new Error('The camera is closed');
  const folder = new Directory(Paths.document, SHOTS);
  const file = new File(uri);
  folder.create({ idempotent: true });
  await file.move(folder);
  return `${SHOTS}/${file.name}`;
}

function contentsOf(parent: Directory, name: string) {
  const folder = new Directory(parent, name);
  return folder.exists ? folder.list() : [];
}

export async function findLeftovers(): Promise<string[]> {
  // The app may have been suspended, and then killed, before it heard that a clip had ended.
  await Promise.allSettled(contentsOf(Paths.cache, CACHED_SHOTS).map(({ uri }) => moveOutOfCache(uri)));
  return [SHOTS, RECORDINGS].flatMap((folder) =>
    contentsOf(Paths.document, folder).map(({ name }) => `${folder}/${name}`),
  );
}
