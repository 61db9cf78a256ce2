export function isBitSet(value: number, bitIndex: number): boolean {
  return (value & (1 << bitIndex)) !== 0;
}
