export const TOP = { minCount: 2, minAverage: 4, size: 20 } as const;

/** The mean of the stars, rounded half up to two decimals in whole-number arithmetic. */
export function averageOf(starSum: number, count: number): number | null {
  return count === 0 ? null : Math.floor((200 * starSum + count) / (2 * count)) / 100;
}

export function formatAverage(average: number): string {
  return average.toFixed(2);
}
