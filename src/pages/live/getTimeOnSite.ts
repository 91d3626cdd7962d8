/** The time from the grant until `endTime`, which is in epoch milliseconds. */
export function getTimeOnSite(
  decidedAt: string,
  endTime: number,
): { hours: number; minutes: number } {
  const totalMinutes = Math.max(Math.floor((endTime - Date.parse(decidedAt)) / 60_000), 0);
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}
