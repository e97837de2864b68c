/** hour is local, from 0 to 23. */
export function getGreeting(hour: number): string {
  if (hour < 4 || hour >= 17) return "Good evening";
  return hour < 12 ? "Good morning" : "Good afternoon";
}
