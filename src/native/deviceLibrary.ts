import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { addListener, Asset, AssetField, MediaType, presentPermissionsPicker, Query } from 'expo-media-library';
import { Platform } from 'react-native';
import type { DeviceLibrary } from '../ports/deviceLibrary';

const mediaTypes = { video: MediaType.VIDEO, audio: MediaType.AUDIO, photo: MediaType.IMAGE };

function canRead(uri: string) {
  try {
    new File(uri).open(FileMode.ReadOnly).close();
    return true;
  } catch {
    return false;
  }
}

/** Only the latest copy is kept, since a video can take gigabytes. */
async function copyOutOfPhotos(id: string, uri: string) {
  const folder = new Directory(Paths.cache, 'library');
  if (folder.exists) folder.delete();
  folder.create();
  const copy = new File(folder, id.replace(/\W/g, '') + Paths.extname(uri));
  await copyAsync({ from: id, to: copy.uri });
  return copy.uri;
}

export function createDeviceLibrary(): DeviceLibrary {
  const isIos = Platform.OS === 'ios';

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
      const [given, name] = await Promise.all([asset.getUri(), asset.getFilename()]);
      // iOS 18 adds a fragment to a video's URL, and may refuse the path that it has just given out.
      const uri = given.replace(/#.*/, '');
      return { name, uri: !isIos || canRead(uri) ? uri : await copyOutOfPhotos(id, uri) };
    },
  };
}
