/** Phrases that contain the word of a topic or trait without being about it. */
export const IGNORED_PHRASES = `back to school, grad school, graduate school, high school,
  health insurance, health benefits, work environment, paced environment, team environment,
  stress environment, stressful environment, quiet environment, job security, financial security,
  buy a house, buy a car, own a house, office politics, driving to work, social anxiety,
  learning disability, flexible schedule, build a career, career change, excel in my career, money,
  college, student`;

/** Words that name a topic only on their own: "Excel", but not "excel in my studies". */
export const STANDALONE_WORDS = `active building creating education excel houses lead listening
  management office organizing people planning public running school security standing team
  variety volunteering`;

/** Words that leave another word standing on its own: "an office job", "move into management". */
export const GENERIC_WORDS = `advanced basic career experience field get good job move position
  role skills something strong work year`;
