/**
 * Users' saved data refers to entries by id, so an id never changes and is never reused.
 * A lock lists every id ever issued, including those of removed rows, with the row's identity.
 */
export interface IdRecord {
  id: number;
  /** The fields that make a row the same row, such as `bank/noun`. */
  identity: string;
}

/** Returns a message for each record that contradicts `lock`. Records that are not in it pass. */
export function findLockViolations(records: IdRecord[], lock: IdRecord[]): string[] {
  const lockedIds = new Map(lock.map(({ id, identity }) => [identity, id]));
  const lockedIdentities = new Map(lock.map(({ id, identity }) => [id, identity]));
  return records.flatMap(({ id, identity }) => {
    const lockedId = lockedIds.get(identity) ?? id;
    const lockedIdentity = lockedIdentities.get(id) ?? identity;
    if (lockedId !== id) return [`${identity} has id ${id}, but its locked id is ${lockedId}`];
    if (lockedIdentity !== identity) {
      return [`${identity} has id ${id}, which is locked to ${lockedIdentity}`];
    }
    return [];
  });
}

/** Returns a function that gives an identity its locked id, or else the next unused id. */
export function createIdAllocator(
  records: IdRecord[],
  lock: IdRecord[],
): (identity: string) => number {
  const lockedIds = new Map(lock.map(({ id, identity }) => [identity, id]));
  let maxId = [...records, ...lock].reduce((max, { id }) => Math.max(max, id), 0);
  return (identity) => lockedIds.get(identity) ?? ++maxId;
}

/** Returns a message for each id or identity that occurs more than once. */
export function findDuplicates(records: IdRecord[]): string[] {
  const seenLabels = new Set<string>();
  const messages: string[] = [];
  for (const label of records.flatMap(({ id, identity }) => [`id ${id}`, identity])) {
    if (seenLabels.has(label)) messages.push(`${label} occurs more than once`);
    seenLabels.add(label);
  }
  return messages;
}
