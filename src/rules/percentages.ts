/**
 * Converts non-negative `values` to whole percentages that sum to 100, by the largest remainder
 * method. On a tie the lower index is rounded up. If the total is 0, every percentage is 0.
 */
export function calculatePercentages(values: readonly number[]): number[] {
  const total = values.reduce((sum, value) => sum + value, 0);
  if (total === 0) {
    return values.map(() => 0);
  }
  // The modulo keeps the remainders of integer values exact, so equal shares tie.
  const shares = values.map((value, index) => {
    const remainder = (value * 100) % total;
    return { index, remainder, percentage: Math.round((value * 100 - remainder) / total) };
  });
  const unassignedPoints = shares.reduce((points, share) => points - share.percentage, 100);
  const byRemainder = [...shares].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const share of byRemainder.slice(0, unassignedPoints)) {
    share.percentage += 1;
  }
  return shares.map(share => share.percentage);
}
