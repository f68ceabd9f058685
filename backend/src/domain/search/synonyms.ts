/** Keywords that job titles and searches use for one another. */
const SYNONYM_GROUPS = [
  ['aid', 'aide', 'assistant', 'helper'],
  ['attorney', 'lawyer'],
  ['auto', 'automobile', 'automotive', 'car'],
  ['child', 'children', 'kid'],
  ['director', 'manager', 'supervisor'],
  ['doctor', 'physician'],
  ['excel', 'spreadsheet'],
  ['instructor', 'teacher'],
  ['laborer', 'man', 'person', 'worker'],
  ['mechanic', 'repairer', 'repairman'],
  ['sale', 'salesman', 'salesperson'],
  ['tech', 'technician', 'technologist'],
  ['vet', 'veterinary'],
];

export function getSynonyms(keyword: string): string[] {
  const group = SYNONYM_GROUPS.find((synonyms) => synonyms.includes(keyword)) ?? [];
  return group.filter((synonym) => synonym !== keyword);
}
