import { useMemo } from 'react';
import { useDocumentsStatus, useFiles } from '../../features/files/context';
import { listDocuments } from '../../features/media/listing';
import { useLibrary } from '../../features/media/useLibrary';
import { usePermission } from '../../features/permissions/usePermission';
import { usePlatform } from '../../features/platform/context';
import type { LibraryKind } from '../../ports/deviceLibrary';

export type MediaList = ReturnType<typeof useMediaList>;

/** All of one kind that is on the phone. Asks for the library on first use. */
export function useMediaList(kind: LibraryKind) {
  const hasLibrary = usePlatform().library.hasMusic || kind !== 'audio';
  const access = usePermission(kind === 'audio' ? 'musicLibrary' : 'photoLibrary');
  const library = useLibrary(kind, hasLibrary && (access === 'granted' || access === 'limited'));
  const files = useFiles();
  const documentsStatus = useDocumentsStatus();
  const documents = useMemo(() => listDocuments(files, kind), [files, kind]);
  const isLoading = access === 'asking' || library.isLoading || documentsStatus === 'loading';

  return { kind, hasLibrary, access, library, documents, documentsStatus, isLoading };
}
