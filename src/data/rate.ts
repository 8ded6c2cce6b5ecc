export const MIN_RATE = 0.8;
export const MAX_RATE = 3;
export const RATE_STEP = 0.1;

export function clampRate(rate: number): number {
  return Math.min(MAX_RATE, Math.max(MIN_RATE, Math.round(rate * 10) / 10));
}

export function formatRate(rate: number): string {
  return `${rate.toFixed(1)}×`;
}
