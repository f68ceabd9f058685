import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import type { Conversation } from '../generated/api';

export interface DateContext {
  today: Date;
  uses24HourClock: boolean;
}

export interface ConversationListItem {
  conversation: Conversation;
  timeLabel: string;
  groupTitle: string;
  /** The item's index within its group. */
  index: number;
  groupSize: number;
}

/** The title of the group that contains `date`, and the date-fns pattern of that group's rows. */
function getDateGroup(
  date: Date,
  { today, uses24HourClock }: DateContext,
): { title: string; pattern: string } {
  const dayCount = differenceInCalendarDays(today, date);
  const weekCount = differenceInCalendarISOWeeks(today, date);
  const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm a';
  // `dayCount` is negative when the device's clock is behind the server's.
  if (dayCount <= 0) return { title: 'Today', pattern: timePattern };
  if (dayCount === 1) return { title: 'Yesterday', pattern: timePattern };
  if (weekCount === 0) return { title: 'This week', pattern: 'EEE' };
  if (weekCount === 1) return { title: 'Last week', pattern: 'MMM d' };
  if (isSameMonth(date, today)) return { title: 'Earlier this month', pattern: 'MMM d' };
  return { title: format(date, isSameYear(date, today) ? 'MMMM' : 'MMMM yyyy'), pattern: 'MMM d' };
}

/** Orders by last activity and groups by date. Of two entries with one id, the later is kept. */
export function buildConversationListItems(
  conversations: Conversation[],
  dateContext: DateContext,
): ConversationListItem[] {
  const conversationsById = new Map(conversations.map((entry) => [entry.id, entry]));
  const sortedConversations = [...conversationsById.values()].sort(
    (first, second) => Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt),
  );

  const rowsByTitle = new Map<string, { conversation: Conversation; timeLabel: string }[]>();
  for (const conversation of sortedConversations) {
    const date = new Date(conversation.lastMessageAt);
    const { title, pattern } = getDateGroup(date, dateContext);
    const rows = rowsByTitle.get(title) ?? [];
    rows.push({ conversation, timeLabel: format(date, pattern) });
    rowsByTitle.set(title, rows);
  }
  return [...rowsByTitle].flatMap(([groupTitle, rows]) =>
    rows.map((row, index) => ({ ...row, groupTitle, index, groupSize: rows.length })),
  );
}
