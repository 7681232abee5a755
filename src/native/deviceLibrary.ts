import { uniq } from 'es-toolkit/array/uniq';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import {
  addListener,
  Asset,
  AssetField,
  MediaSubtype,
  MediaType,
  presentPermissionsPicker,
  Query,
} from 'expo-media-library';
import { getAssetInfoAsync } from 'expo-media-library/legacy';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { DeviceLibrary } from '../ports/deviceLibrary';

const COPIES_KEPT = 3;

const mediaTypes = { video: MediaType.VIDEO, audio: MediaType.AUDIO, photo: MediaType.IMAGE };

function canRead(uri: string) {
  try {
    new File(uri).open(FileMode.ReadOnly).close();
    return true;
  } catch {
    return false;
  }
}

/** `getUri` gives a video as it was before it was trimmed. The older call does not, but fails on slow motion. */
async function editedUriOf(asset: Asset, id: string) {
  const [type, subtypes] = await Promise.all([asset.getMediaType(), asset.getMediaSubtypes()]);
  if (type !== MediaType.VIDEO || subtypes.includes(MediaSubtype.HIGH_FRAME_RATE)) return asset.getUri();
  const { localUri } = await getAssetInfoAsync(id.replace('ph://', ''));
  return localUri ?? asset.getUri();
}

/** Keeps the last few copies: the TV may still be reading one, and a video can take gigabytes. */
function createCopier() {
  const inTurn = pLimit(1);
  let copies: string[] = [];

  return (id: string, uri: string) =>
    inTurn(async () => {
      const folder = new Directory(Paths.cache, 'library');
      if (copies.length === 0 && folder.exists) folder.delete();
      folder.create({ idempotent: true });
      const version = `${id}${await new Asset(id).getModificationTime()}`;
      const copy = new File(folder, version.replace(/\W/g, '') + Paths.extname(uri));
      if (!copy.exists) {
        await copyAsync({ from: id, to: copy.uri }).catch((error: unknown) => {
          discard(copy.uri);
          throw error;
        });
      }
      copies = uniq([copy.uri, ...copies]);
      copies.splice(COPIES_KEPT).forEach(discard);
      return copy.uri;
    });
}

function discard(uri: string) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function createDeviceLibrary(): DeviceLibrary {
  const isIos = Platform.OS === 'ios';
  const copyOutOfPhotos = createCopier();

  return {
    hasMusic: !isIos,
    isInCloud: async (id) => isIos && new Asset(id).getIsInCloud(),
    chooseShared: () => presentPermissionsPicker(['photo', 'video']),

    on(_changed, listener: () => void) {
      const subscription = addListener(() => listener());
      return () => subscription.remove();
    },

    async list(kind, offset, limit) {
      // Android has a creation time only for what a camera took.
      const key = isIos ? AssetField.CREATION_TIME : AssetField.MODIFICATION_TIME;
      const assets = await new Query()
        .eq(AssetField.MEDIA_TYPE, mediaTypes[kind])
        .orderBy({ key, ascending: false })
        .offset(offset)
        .limit(limit)
        .exeForMetadata();
      return assets.map(({ id, filename, duration, creationTime, modificationTime }) => ({
        id,
        name: filename ?? '',
        durationSec: duration ? duration / 1000 : null,
        createdAt: creationTime ?? modificationTime,
        pictureUri: kind === 'audio' ? null : id,
      }));
    },

    async locate(id) {
      const asset = new Asset(id);
      const [given, name] = await Promise.all([isIos ? editedUriOf(asset, id) : asset.getUri(), asset.getFilename()]);
      // iOS 18 adds a fragment to a video's URL, and may refuse the path that it has just given out.
      const uri = given.replace(/#.*/, '');
      return { name, uri: !isIos || canRead(uri) ? uri : await copyOutOfPhotos(id, uri) };
    },
  };
}
