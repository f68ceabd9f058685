import { requireCounselor } from '../../domain/careers/catalog.ts';
import type { Page } from '../../schemas/common.ts';
import { counselorSchema, type Counselor } from '../../schemas/counselors.ts';
import type { Dependencies } from '../dependencies.ts';

// Parsing a record with counselorSchema removes its server-only fields, such as systemPrompt.

export async function listCounselors({ getCatalog }: Dependencies): Promise<Page<Counselor>> {
  return {
    items: getCatalog().counselors.map((record) => counselorSchema.parse(record)),
    nextCursor: null,
  };
}

export async function getCounselor(
  { getCatalog }: Dependencies,
  counselorId: string,
): Promise<Counselor> {
  return counselorSchema.parse(requireCounselor(getCatalog(), counselorId));
}
