import { format } from 'date-fns/format';
import type { AccountExport, Counselor, MemoryFact, Message } from '../generated/api';
import { FACT_CATEGORIES, FACT_CATEGORY_LABELS, formatFactText, getSourceLabel } from './facts';
import { formatInterestScores, getInterestScores } from './interestScores';
import { formatPlanText, TIMEFRAME_LABELS } from './plans';

/** Android passes shared text, as UTF-16 and more than once, through a 1 MB transaction buffer. */
const MAX_PART_LENGTH = 100_000;

function formatTime(timestamp: string): string {
  return format(timestamp, 'MMM d, y, h:mm a');
}

function formatSection(title: string, entries: string[], separator = '\n'): string {
  return `${title.toUpperCase()}\n${entries.join(separator) || 'None'}`;
}

function formatFact(fact: MemoryFact): string {
  const scores = getInterestScores(fact);
  const text = scores ? formatInterestScores(scores) : formatFactText(fact);
  const origin = `${getSourceLabel(fact)}, ${formatTime(fact.updatedAt)}`;
  return `- ${FACT_CATEGORY_LABELS[fact.category]}: ${text} (${origin})`;
}

function formatMessage(message: Message, counselorName: string): string {
  const { role, text, suggestions, plan, createdAt } = message;
  return [
    `${role === 'user' ? 'You' : counselorName} (${formatTime(createdAt)}):`,
    text || '(No reply)',
    ...(suggestions ?? []).map(
      ({ title, fitScore, reason }) => `- ${title}, fit ${fitScore} of 100: ${reason}`,
    ),
    ...(plan ? [`Plan: ${plan.title}`] : []),
    ...(plan?.steps ?? []).map((step) => `- ${TIMEFRAME_LABELS[step.timeframe]}: ${step.text}`),
  ].join('\n');
}

function formatConversation(
  { title, status, counselorId, messages }: AccountExport['conversations'][number],
  counselors: Counselor[],
): string {
  const counselorName = counselors.find(({ id }) => id === counselorId)?.name ?? 'Counselor';
  return [
    `--- ${title}${status === 'archived' ? ' (archived)' : ''} ---`,
    ...messages.map((message) => formatMessage(message, counselorName)),
  ].join('\n\n');
}

/** The export as plain text, with times in the device's time zone. */
export function formatAccountExport(data: AccountExport, counselors: Counselor[]): string {
  const { account, facts, savedCareers, fitScores, plans, conversations, reports } = data;
  return [
    `Your Metier data\nExported ${formatTime(data.exportedAt)}`,
    formatSection('Account', [
      `Name: ${account.displayName ?? 'Not set'}`,
      `Email: ${account.email}`,
      `Joined: ${formatTime(account.createdAt)}`,
    ]),
    formatSection(
      'What Metier remembers',
      FACT_CATEGORIES.flatMap((category) =>
        facts.filter((fact) => fact.category === category).map(formatFact),
      ),
    ),
    formatSection(
      'Saved careers',
      savedCareers.map(({ career }) => `- ${career.title}`),
    ),
    formatSection(
      'Fit scores',
      fitScores.map(({ title, fitScore }) => `- ${title}: ${fitScore} of 100`),
    ),
    formatSection('Plans', plans.map(formatPlanText), '\n\n'),
    formatSection(
      'Chats',
      conversations
        .filter(({ messages }) => messages.length > 0)
        .map((conversation) => formatConversation(conversation, counselors)),
      '\n\n',
    ),
    formatSection(
      'Replies you reported',
      reports.map(
        ({ reason, replyText, createdAt }) =>
          `Reason: ${reason} (${formatTime(createdAt)})\n${replyText}`,
      ),
      '\n\n',
    ),
  ].join('\n\n');
}

/** Splits `text` at line breaks into parts that the share sheet accepts. */
export function splitExportText(text: string): string[] {
  const parts: string[] = [];
  let part = '';
  for (const line of text.split('\n')) {
    if (part.length + line.length >= MAX_PART_LENGTH) {
      parts.push(part);
      part = '';
    }
    part += `${line}\n`;
  }
  return [...parts, part];
}
