type PluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ExpandPlural<Key> = Key extends `${infer Base}_other`
  ? `${Base}_${PluralCategory}`
  : Key;

/** Requires every key of `English`, and all six forms of each plural key. */
export type Translation<English> = {
  [Key in keyof English as ExpandPlural<Key>]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
