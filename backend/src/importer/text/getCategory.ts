import { careerCategorySchema, type CareerCategory } from '../../schemas/careerEnums.ts';

/** Prefixes of O*NET-SOC codes. The longer ones move managers and specialists to their field. */
const CODE_PREFIXES: Record<CareerCategory, string[]> = {
  agriculture: [
    '45',
    '11-9013',
    '13-1074',
    '17-1012',
    '19-101',
    '19-1023',
    '19-103',
    '19-401',
    '19-407',
    '37-1012',
    '37-3',
    '39-2',
  ],
  arts_media: ['27', '25-401', '39-3092', '39-5091', '41-9012'],
  business_finance: ['11', '13', '15-2011', '15-2031', '19-301'],
  education: ['25', '11-903', '21-1012', '39-9011'],
  healthcare: ['29', '31', '11-911'],
  hospitality_services: [
    '35',
    '37',
    '39',
    '11-905',
    '11-907',
    '11-908',
    '11-917',
    '13-112',
    '41-304',
    '43-408',
    '51-301',
    '51-601',
  ],
  law_public_safety: ['23', '33', '55', '11-3013.01', '11-916', '13-1041.06', '19-4092', '43-5031'],
  manufacturing: ['51', '11-305'],
  office_support: ['43'],
  sales_marketing: ['41', '11-2', '13-113', '13-116', '13-1199.06', '27-303'],
  science_engineering: ['17', '19', '11-904', '11-912', '15-2'],
  skilled_trades: ['47', '49', '11-902', '51-4121'],
  social_services: ['21', '11-915', '19-303'],
  technology: ['15', '11-302', '15-205'],
  transportation: ['53', '11-307', '11-913', '13-1081', '43-501', '43-502', '43-5032', '43-505'],
};

const RULES_BY_SPECIFICITY = careerCategorySchema.options
  .flatMap((category) => CODE_PREFIXES[category].map((prefix) => ({ prefix, category })))
  .sort((left, right) => right.prefix.length - left.prefix.length);

export function getCategory(careerId: string): CareerCategory {
  const rule = RULES_BY_SPECIFICITY.find(({ prefix }) => careerId.startsWith(prefix));
  if (!rule) throw new Error(`careerId must be in a SOC major group; received ${careerId}`);
  return rule.category;
}
