/** Phrases that contain a topic's word without being about that topic. */
export const IGNORED_PHRASES = `back to school, finish school, grad school, graduate school,
  high school, years of school, continue my education, further my education, health insurance,
  health benefits, work environment, paced environment, team environment, stress environment,
  stressful environment, job security, financial security, buy a house, buy a car, own a house,
  good fit, right fit, lead to, training, worker, specialist, assistant, aide, member, agent,
  operator, representative, officer, attendant, helper, maker, model, host, memory, speed, variety`;
