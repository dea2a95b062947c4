/** JSON texts by collection name. */
export type StoredValues = Record<string, string>;

export interface Repository {
  /** Everything that is stored. Rejects if any of it cannot be read. */
  load(): Promise<StoredValues>;
  /** Writes all of the given values, or none. Other keys stay. */
  save(values: StoredValues): Promise<void>;
  clear(): Promise<void>;
}
