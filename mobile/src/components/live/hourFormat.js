/** Writes a clock hour with two digits. */
export function formatHour(hour) {
  return String(hour).padStart(2, '0')
}
