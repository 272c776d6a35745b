import { findNearMatches } from '@/src/lib/dictionary';

export default function queryNearMatches(line: string): string[] {
  return findNearMatches(line).map(({ word }) => word);
}
