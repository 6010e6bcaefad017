import { formatInteger } from "./number-format";

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** "5h 42m", "8h", "45m" or "0h" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0 && minutes > 0) return `${minutes}m`;
  return minutes === 0 ? `${formatInteger(hours)}h` : `${formatInteger(hours)}h ${minutes}m`;
}

/** "5:42" */
export function formatClockDuration(totalMinutes: number): string {
  return `${Math.floor(totalMinutes / 60)}:${padTwoDigits(totalMinutes % 60)}`;
}

/** "1:12:08" */
export function formatStopwatch(totalSeconds: number): string {
  const seconds = Math.max(Math.floor(totalSeconds), 0);
  return `${formatClockDuration(Math.floor(seconds / 60))}:${padTwoDigits(seconds % 60)}`;
}
