/** Reads a time of day as people type it, such as `18:30`, `18.30`, `1830` or `6:30 pm`, into HH:mm. */
export function readTypedTime(text: string): string | undefined {
  const [, hours, minutes = '00', half] =
    /^(\d{1,2})(?:[:.h ]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/i.exec(text.normalize('NFKC').trim()) ?? [];
  if (hours === undefined || Number(hours) > (half ? 12 : 23)) return undefined;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
