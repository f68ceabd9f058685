// Rows under the publishers' column names. Every value is made up.

export function buildSalaryRow(overrides = {}) {
  return {
    AREA_TYPE: '1',
    PRIM_STATE: 'US',
    OCC_CODE: '47-2901',
    O_GROUP: 'detailed',
    H_PCT10: 20,
    H_MEDIAN: 30.5,
    H_PCT90: 45,
    A_PCT10: 41_600,
    A_MEDIAN: 63_440,
    A_PCT90: 93_600,
    HOURLY: null,
    ...overrides,
  };
}

export function buildStateSalaryRow(overrides = {}) {
  return buildSalaryRow({ AREA_TYPE: '2', PRIM_STATE: 'OH', A_MEDIAN: 58_000, ...overrides });
}

export function buildProjectionRow({
  code = '47-2901',
  title = 'Kite riggers',
  type = 'Line item',
  growthPercent = -1.5,
  education = "Associate's degree",
  experience = 'None',
  training = 'Apprenticeship',
  startYear = 2025,
} = {}) {
  const period = `${startYear}–${(startYear + 10) % 100}`;
  return {
    [`${startYear} National Employment Matrix title`]: `    ${title}`,
    [`${startYear} National Employment Matrix code`]: code,
    'Occupation type': type,
    [`Employment, ${startYear}`]: 128.2,
    [`Employment, ${startYear + 10}`]: 126.3,
    [`Employment change, percent, ${period}`]: growthPercent,
    [`Occupational openings, ${period} annual average`]: 16.1,
    'Typical education needed for entry': education,
    'Work experience in a related occupation': experience,
    'Typical on-the-job training needed to attain competency in the occupation': training,
  };
}

export function buildTotalProjectionRow(overrides = {}) {
  return buildProjectionRow({
    code: '00-0000',
    type: 'Summary',
    growthPercent: 2.9,
    education: '—',
    experience: '—',
    training: '—',
    ...overrides,
  });
}

export function buildRatingRows(careerId, scaleId, valuesByName, suppressionFlag = null) {
  return Object.entries(valuesByName).map(([name, value]) => ({
    'O*NET-SOC Code': careerId,
    'Element Name': name,
    'Scale ID': scaleId,
    'Data Value': value,
    'Recommend Suppress': suppressionFlag,
  }));
}
