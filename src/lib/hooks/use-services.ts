import type { Services } from '@/src/lib/services/services';
import { ServicesContext } from '@/src/lib/services/services-context';
import { useRequiredContext } from './use-required-context';

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
