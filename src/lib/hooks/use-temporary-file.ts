import { useEffect, useMemo, useRef } from 'react';
import { useServices } from './use-services';

interface TemporaryFile {
  getUri(): string | null;
  /** Takes ownership of `uri`, and deletes the previous file. */
  setUri(uri: string | null): void;
}

/** Owns one temporary file, which is deleted on unmount, also if it arrives after that. */
export function useTemporaryFile(): TemporaryFile {
  const { temporaryFiles } = useServices();
  const uriRef = useRef<string | null>(null);
  const isMountedRef = useRef(true);

  const file = useMemo<TemporaryFile>(
    () => ({
      getUri: () => uriRef.current,
      setUri(uri) {
        const unusedUri = isMountedRef.current ? uriRef.current : uri;
        uriRef.current = isMountedRef.current ? uri : null;
        if (unusedUri !== null) temporaryFiles.deleteFile(unusedUri);
      },
    }),
    [temporaryFiles],
  );

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      file.setUri(null);
      isMountedRef.current = false;
    };
  }, [file]);

  return file;
}
