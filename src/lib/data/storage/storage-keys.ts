export const JOURNAL_KEY = 'tarjumo/journal';

export function getCollectionKey(name: string): string {
  return `tarjumo/${name}`;
}

export function getChunkKeyPrefix(name: string): string {
  return `${getCollectionKey(name)}/`;
}
