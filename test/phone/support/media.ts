import { expoModules } from './nativeModules';
import { isAndroid } from './phone';

export const assetId = isAndroid ? 'content://media/external/video/media/7' : 'ph://7A0C/L0/001';

const refId = `library:${assetId}`;
const file = { title: 'IMG_0007', kind: 'video', mimeType: 'video/quicktime', durationSec: 61.5, artworkUri: assetId };

export const routeParams = {
  VideoPlayer: { media: { sourceType: 'file', refId, file } },
  PhotoViewer: { refId, fileIds: [], withLibrary: true },
};

/** What the native library holds of every kind, and the queries that it has run. */
export const library = { size: 1, subtypes: [], queries: [] };

expoModules.ExpoVideo = {
  VideoPlayer: class extends globalThis.expo.SharedObject {
    pause() {}
    release() {}
  },
};

expoModules.ExpoMediaLibrary = {
  getAssetInfoAsync: async (id) => (id.startsWith('ph:') ? null : { localUri: 'file:///Edits/Render.MOV#YnBsaXN0' }),
};

Object.assign(expoModules.ExpoMediaLibraryNext, {
  addListener: () => ({ remove() {} }),

  Query: class {
    asked = {};
    note = (part) => Object.assign(this.asked, part) && this;
    eq = (field, value) => this.note({ [field]: value });
    orderBy = (order) => this.note(order);
    offset = (offset) => this.note({ offset });
    limit = (limit) => this.note({ limit });

    async exeForMetadata() {
      const { offset, limit } = this.asked;
      library.queries.push(this.asked);
      return Array.from({ length: Math.min(limit, library.size - offset) }, (_, index) => ({
        id: assetId + (offset + index || ''),
        filename: `IMG_${offset + index}.MOV`,
        duration: 61_500,
        creationTime: null,
        modificationTime: Date.now(),
      }));
    }
  },

  Asset: class {
    getUri = async () => 'file:///DCIM/IMG_0007.MOV#YnBsaXN0';
    getFilename = async () => 'IMG_0007.MOV';
    getMediaType = async () => 'video';
    getModificationTime = async () => 1;
    async getMediaSubtypes() {
      return library.subtypes;
    }
    async getIsInCloud() {
      return false;
    }
  },
});
