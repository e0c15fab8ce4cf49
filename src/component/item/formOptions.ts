/** For a field that holds a code or a unit, which the keyboard must not correct. */
export const CODE = { autoCapitalize: 'none', autoCorrect: false } as const;

/** For `setValue`, when the owner makes the change by a key instead of typing it. */
export const EDIT = { shouldDirty: true } as const;
