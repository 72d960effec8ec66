const KEY_FAMILIES = ['settings', 'preferences', 'draft', 'timer', 'sessions', 'doses'] as const;
export type KeyFamily = (typeof KEY_FAMILIES)[number];

const KEY_PATTERN = /^([a-z]+):(0|[1-9]\d{0,8})$/;

export function formatKey(family: KeyFamily, index: number): string {
  return `${family}:${index}`;
}

/** Returns null for a recovery key, and for any other key outside the families. */
export function parseKey(key: string): { family: KeyFamily; index: number } | null {
  const [, name, index] = KEY_PATTERN.exec(key) ?? [];
  const family = KEY_FAMILIES.find((candidate) => candidate === name);
  return family ? { family, index: Number(index) } : null;
}

/** Returns the distinct indexes that `keys` use in any of `families`, in ascending order. */
export function listKeyIndexes(keys: Iterable<string>, families: KeyFamily[]): number[] {
  const indexes = Array.from(keys, parseKey).flatMap((parsedKey) =>
    parsedKey && families.includes(parsedKey.family) ? [parsedKey.index] : [],
  );
  return Array.from(new Set(indexes)).sort((first, second) => first - second);
}

/** Returns the first recovery key for `key` that is not among `existingKeys`. */
export function findUnusedRecoveryKey(key: string, existingKeys: string[]): string {
  for (let copyIndex = 0; ; copyIndex += 1) {
    const recoveryKey = `recovery:${key}:${copyIndex}`;
    if (!existingKeys.includes(recoveryKey)) {
      return recoveryKey;
    }
  }
}
