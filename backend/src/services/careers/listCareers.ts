import { queryCareers } from '../../domain/careers/queryCareers.ts';
import { buildCareerSummary } from '../../domain/careers/summary.ts';
import { createPage } from '../../domain/pagination.ts';
import { AppError } from '../../errors.ts';
import type { CareerListQuery, CareerSummary } from '../../schemas/careers.ts';
import type { Page } from '../../schemas/common.ts';
import type { Dependencies } from '../dependencies.ts';
import { loadUserRegion } from './loadUserRegion.ts';

export async function listCareers(
  { pool, getCatalog }: Dependencies,
  userId: string,
  query: CareerListQuery,
): Promise<Page<CareerSummary>> {
  const region = await loadUserRegion(pool, userId);
  const careers = queryCareers(getCatalog(), query, region);
  const cursorIndex = careers.findIndex(({ id }) => id === query.cursor);
  if (query.cursor && cursorIndex === -1) {
    throw new AppError(
      'validation_failed',
      `cursor ${query.cursor} is not among the results of this query`,
    );
  }
  return createPage(
    careers.slice(cursorIndex + 1),
    query.limit,
    (career) => buildCareerSummary(career, region),
    ({ id }) => id,
  );
}
