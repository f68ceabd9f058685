import { readBundledCatalog } from '../../../services/catalog/bundledCatalog.ts';
import { createUntypedFactContent } from '../../memory/factContent.ts';
import { createTypedFactContent } from '../../memory/typedFacts.ts';
import { createSearchIndex } from '../../search/searchIndex.ts';
import { assessFit } from '../assessFit.ts';
import { createMatchingIndex } from '../matchingIndex.ts';
import { recommendCareers } from '../recommendCareers.ts';
import { buildUserProfile } from '../userProfile.ts';

export const INTEREST_TAGS = `design, technology, outdoors, helping people, writing,
  building things, numbers, animals, teaching, science, health, music, cooking, business, law,
  sports`.split(/,\s+/);

export const TRAIT_TAGS = `curious, creative, organized, outgoing, calm under pressure,
  detail-oriented, empathetic, independent, competitive, patient, practical, analytical,
  natural leader, team player, adaptable, introverted`.split(/,\s+/);

export const { careers } = await readBundledCatalog();

export function createIndex(indexedCareers) {
  return createMatchingIndex(indexedCareers, createSearchIndex(indexedCareers));
}

export const bundledIndex = createIndex(careers);

export function getCareer(title) {
  const career = careers.find((candidate) => candidate.title === title);
  if (!career) throw new Error(`title must name a bundled career; received ${title}`);
  return career;
}

/** Keys of `user` are fact categories (texts), attributes (values), `dislikes` and `rejected`. */
export function createFacts({ dislikes = [], rejected = [], years, ...user }) {
  return [
    ...Object.entries(user).flatMap(([key, value]) =>
      Array.isArray(value)
        ? value.map((text) => createUntypedFactContent(key, text))
        : createTypedFactContent({ attribute: key, value }, years && `${value}, ${years} years`),
    ),
    ...dislikes.map((text) => createUntypedFactContent('interests', text, true)),
    ...rejected.map((title) => ({
      ...createUntypedFactContent('interests', `not interested in ${title}`),
      careerId: getCareer(title).id,
    })),
  ];
}

export function createProfile(user, index = bundledIndex) {
  return buildUserProfile(index, createFacts(user));
}

export function getRecommendations(user, options = {}, index = bundledIndex) {
  return recommendCareers(index, createProfile(user, index), { limit: 10, ...options });
}

export function listCareers(user, options, index) {
  return getRecommendations(user, options, index).recommendations.map(({ career }) => career);
}

export function listTitles(user, options, index) {
  return listCareers(user, options, index).map(({ title }) => title);
}

export function listAllTitles(user) {
  return listTitles(user, { limit: careers.length });
}

export function assessCareer(user, title, index = bundledIndex) {
  const { career } = index.entriesById.get(getCareer(title).id);
  return assessFit(index, createProfile(user, index), career);
}

export function getFactor(user, title, factorName) {
  return assessCareer(user, title).factors.find(({ name }) => name === factorName);
}
