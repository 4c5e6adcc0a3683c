/** How an edit creates a record's next version, and which of two versions wins. */

/** Firestore throws on `undefined`, so an undefined value means "leave this field as it is". */
export function omitUndefined(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

export function hasDifferences(record, changes) {
  return Object.entries(omitUndefined(changes)).some(([name, value]) => record[name] !== value);
}

/** The result is newer than `previous` even if the device clock, `now`, is behind. */
export function createPendingVersion(previous, fields, now) {
  const updatedAt = Math.max(now, (previous?.updatedAt ?? 0) + 1);
  return { ...fields, updatedAt, pendingSync: true };
}

export function applyChanges(record, changes, now) {
  return createPendingVersion(record, { ...record, ...omitUndefined(changes) }, now);
}

export function getServerFields(record) {
  const { pendingSync, unmergedChanges, ...fields } = record;
  return fields;
}

/**
 * Returns the record to keep once the server is known to hold `serverFields`. That is `local`
 * itself if it is newer or identical. `unmergedChanges` are edits made without the server's
 * version, so they are applied on top of it instead of competing with it.
 */
export function mergeVersions(local, serverFields, now) {
  const remote = { ...serverFields, pendingSync: false };
  if (!local) return remote;
  if (local.unmergedChanges) return applyChanges(remote, local.unmergedChanges, now);
  return remote.updatedAt >= local.updatedAt && hasDifferences(local, remote) ? remote : local;
}
