import type { TranslateRequest } from '@/common/api/contract';
import type { Translation } from '@/src/lib/data/history';
import { useApiRequest, type ApiRequest } from './use-api-request';
import { useServices } from './use-services';

export function useTranslationRequest(): ApiRequest<TranslateRequest, Translation> {
  const { translatorApi } = useServices();
  return useApiRequest(async ({ text, direction }: TranslateRequest, signal) => {
    const response = await translatorApi.translate({ text, direction }, signal);
    return {
      sourceText: text,
      resultText: response.text,
      direction,
      ...(response.isApproximate && { isApproximate: true }),
    };
  });
}
