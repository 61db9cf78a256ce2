/** The models that deviate from the Bluetooth profiles. See docs/bluetooth.md. */
const MODEL_PATTERNS = [
  {model: 'beurer_bm85', pattern: /BM85/},
  {model: 'mi_scale', pattern: /^MISCALE/},
  {model: 'renpho', pattern: /RENPHO/},
  {model: 'omron', pattern: /^BLESMART/},
] as const;

export type DeviceModel = (typeof MODEL_PATTERNS)[number]['model'] | 'standard';

export function identifyModel(
  advertisedName: string | null | undefined,
): DeviceModel {
  const name = (advertisedName ?? '').toUpperCase().replace(/[^A-Z0-9]/g, '');
  return (
    MODEL_PATTERNS.find(({pattern}) => pattern.test(name))?.model ?? 'standard'
  );
}
