/** A record to store, or to delete when `value` is null. */
export interface RecordChange {
  id: string;
  value: object | null;
}

export interface Repository {
  /** The collection's records, not yet validated. One that cannot be read is null, and is left in storage. */
  readAll(collection: string): Promise<unknown[]>;
  write(collection: string, changes: RecordChange[]): Promise<void>;
}
