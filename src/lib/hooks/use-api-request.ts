import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { ApiError, type ApiErrorKind } from '@/src/lib/services/translator-api';
import { useServices } from './use-services';

interface SendOptions {
  /** A retry makes a real attempt even if the phone reports no connection. */
  isRetry?: boolean;
}

export interface ApiRequest<Input, Output> {
  /** Cancels the previous request. Resolves to null if this one fails or is cancelled. */
  send(input: Input, options?: SendOptions): Promise<Output | null>;
  /** Cancels the request and clears `errorKind`. */
  cancel(): void;
  isPending: boolean;
  errorKind: ApiErrorKind | null;
}

/** The state of the latest call of one `TranslatorApi` method. */
export function useApiRequest<Input, Output>(
  callApi: (input: Input, signal: AbortSignal) => Promise<Output>,
): ApiRequest<Input, Output> {
  const { connectivity } = useServices();
  const controllerRef = useRef<AbortController | null>(null);

  const { mutateAsync, reset, isPending, error } = useMutation({
    async mutationFn(variables: { input: Input; signal: AbortSignal } & SendOptions) {
      if (!variables.isRetry && !connectivity.isOnline()) throw new ApiError('offline');
      return callApi(variables.input, variables.signal);
    },
  });

  const send = useCallback(
    async (input: Input, options?: SendOptions) => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      // A rejection reaches the screen through `errorKind`.
      const output = await mutateAsync({ input, signal, ...options }).catch(() => null);
      return signal.aborted ? null : output;
    },
    [mutateAsync],
  );

  const cancel = useCallback(() => {
    controllerRef.current?.abort();
    reset();
  }, [reset]);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const errorKind = error && (error instanceof ApiError ? error.kind : 'failed');
  return { send, cancel, isPending, errorKind };
}
