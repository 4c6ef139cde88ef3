/** "America/Argentina/Buenos_Aires" gives "Buenos Aires". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/** 330 gives "UTC+5:30", and -480 gives "UTC−8". */
export function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? "−" : "+"}${hours}${minutes === 0 ? "" : `:${minutes}`}`;
}
