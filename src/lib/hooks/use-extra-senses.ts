import { useQuery } from '@tanstack/react-query';
import type { DefineResponse } from '@/common/api/contract';
import { useIsOnline } from './use-is-online';
import { useServices } from './use-services';

/** Returns the server's further senses of `word`. It is empty offline and after any failure. */
export function useExtraSenses(word: string): DefineResponse['senses'] {
  const { translatorApi } = useServices();
  const { data } = useQuery({
    queryKey: ['define', word],
    queryFn: ({ signal }) => translatorApi.define(word, signal),
    enabled: useIsOnline(),
    staleTime: Infinity,
  });
  return data?.senses ?? [];
}
