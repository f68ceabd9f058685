import type { SupportedSalaries } from '../safety/supportedSalaries.ts';
import type { ReplyContext } from './replyContext.ts';

/** The salary figures that the model was given or that the user gave. */
export function listSupportedSalaries({
  careers,
  salaryDifferences,
  history,
  facts,
  plan,
}: ReplyContext): SupportedSalaries {
  const careerFigures = careers.flatMap(({ career, salary }) =>
    [salary, career.figures.salary].flatMap(({ low, median, high, period }) =>
      [low, median, high].map((amount) => ({ careerId: career.id, amount, period })),
    ),
  );
  const differenceFigures = salaryDifferences.map(({ amount, period }) => ({
    careerId: null,
    amount: Math.abs(amount),
    period,
  }));
  const userMessages = history.filter(({ role }) => role === 'user');
  const planParts = plan ? [{ text: plan.title }, ...plan.steps] : [];
  return {
    careerFigures: [...careerFigures, ...differenceFigures],
    userTexts: [...userMessages, ...facts, ...planParts].map(({ text }) => text),
  };
}
