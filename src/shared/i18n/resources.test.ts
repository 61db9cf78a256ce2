import {ar} from './ar';
import {en} from './en';

/** Arabic writes these counts as words, so they need no placeholder. */
const SMALL_COUNT_KEY_PATTERN = /_(zero|one|two)$/;

/** Returns each placeholder after its key. Plural forms count as `_other`. */
function listPlaceholders(resource: object, keyPrefix = ''): string[] {
  return Object.entries(resource)
    .filter(([key]) => !SMALL_COUNT_KEY_PATTERN.test(key))
    .flatMap(([key, value]) => {
      const fullKey = keyPrefix + key.replace(/_(few|many)$/, '_other');
      return typeof value === 'string'
        ? `${fullKey}: ${(value.match(/{{\w+}}/g) ?? []).sort()}`
        : listPlaceholders(value, `${fullKey}.`);
    });
}

it('gives each Arabic text the placeholders of its English text', () => {
  const expectedPlaceholders = listPlaceholders(en);

  const mismatches = listPlaceholders(ar).filter(
    placeholders => !expectedPlaceholders.includes(placeholders),
  );

  expect(mismatches).toEqual([]);
});
