/** Encrypted storage for tokens. */
export type SecretStorage = {
  /** Resolves to null when `key` has no value. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
};
