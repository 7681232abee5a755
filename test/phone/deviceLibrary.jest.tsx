import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { useLibrary } from '../../src/features/media/useLibrary';
import { PlatformContext } from '../../src/features/platform/context';
import { createDeviceLibrary } from '../../src/native/deviceLibrary';
import { createEmitter } from '../../src/shared/emitter';
import { assetId, library } from './support/media';
import { isAndroid } from './support/phone';

test('a long library is read a page at a time, and again on coming back to the app', async () => {
  library.size = 130;
  const platform = { library: createDeviceLibrary(), system: createEmitter() };
  const client = new QueryClient();
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>
      <PlatformContext value={platform}>{children}</PlatformContext>
    </QueryClientProvider>
  );
  const { result } = renderHook(() => useLibrary('video', true), { wrapper });

  await waitFor(() => expect(result.current.items).toHaveLength(120));
  expect(library.queries).toMatchObject([{ mediaType: 'video', ascending: false, offset: 0 }]);
  expect(result.current.items[0].media.file).toMatchObject({ title: 'IMG_0', durationSec: 61.5, artworkUri: assetId });

  act(result.current.loadMore);
  await waitFor(() => expect(result.current.items).toHaveLength(130));
  expect(result.current.hasMore).toBe(false);

  library.size = 2;
  platform.system.emit('foreground');
  await waitFor(() => expect(result.current.items).toHaveLength(2));
});

test('a video is read where it lies, as it was last edited', async () => {
  jest.spyOn(File.prototype, 'open').mockReturnValue({ close() {} });
  expect(await createDeviceLibrary().locate(assetId)).toEqual({
    uri: isAndroid ? 'file:///DCIM/IMG_0007.MOV' : 'file:///Edits/Render.MOV',
    name: 'IMG_0007.MOV',
  });
  expect(await createDeviceLibrary().isInCloud(assetId)).toBe(false);
  expect(copyAsync).not.toHaveBeenCalled();
});

if (!isAndroid) {
  test('a slow-motion video is read as it was filmed', async () => {
    jest.spyOn(File.prototype, 'open').mockReturnValue({ close() {} });
    jest.replaceProperty(library, 'subtypes', ['highFrameRate']);
    expect(await createDeviceLibrary().locate(assetId)).toMatchObject({ uri: 'file:///DCIM/IMG_0007.MOV' });
  });

  test('an item whose path iOS refuses is copied out of Photos once, and outlasts the next two', async () => {
    jest.spyOn(File.prototype, 'open').mockImplementation(() => {
      throw new Error('You don’t have permission to view it');
    });
    copyAsync.mockImplementation(async ({ to }) => new File(to).create());
    const { locate } = createDeviceLibrary();
    const [{ uri }] = await Promise.all([assetId, assetId, 'ph://2', 'ph://3'].map(locate));
    expect(uri).toMatch(/\/library\/\w+\.MOV$/);
    expect(copyAsync.mock.calls.map(([{ from }]) => from)).toEqual([assetId, 'ph://2', 'ph://3']);
    expect(new File(uri).exists).toBe(true);

    await locate('ph://4');
    expect(new File(uri).exists).toBe(false);
  });
}
