/**
 * Splits a title from its other form in parentheses: "Staff Nurse (RN)" gives "Staff Nurse" and
 * "RN"; "Global Positioning (GPS) Technician" repeats "Technician" in both.
 */
function splitJobTitle(title: string): string[] {
  const openIndex = title.indexOf('(');
  const closeIndex = title.lastIndexOf(')');
  if (openIndex < 0 || closeIndex < openIndex) return [title];
  const suffix = title.slice(closeIndex + 1);
  return [title.slice(0, openIndex), title.slice(openIndex + 1, closeIndex)].map((form) =>
    `${form} ${suffix}`.replace(/[\s()]+/g, ' ').trim(),
  );
}

/** Returns each form of each title once, ignoring case, leaving out excludedTitles. */
export function expandJobTitles(titles: string[], excludedTitles: string[] = []): string[] {
  const seenKeys = new Set(excludedTitles.map((title) => title.toLowerCase()));
  const uniqueTitles: string[] = [];
  for (const title of titles.flatMap(splitJobTitle)) {
    const key = title.toLowerCase();
    if (key === '' || seenKeys.has(key)) continue;
    seenKeys.add(key);
    uniqueTitles.push(title);
  }
  return uniqueTitles;
}
