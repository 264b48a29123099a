/** Converts "HH:mm" to a local Date on a fixed day that has no daylight-saving transition. */
export function parseTimeOfDay(time: string): Date {
  const [hour, minute] = time.split(':').map(Number);
  return new Date(2025, 0, 15, hour, minute);
}
