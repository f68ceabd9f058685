import { buildConversation } from '../../../test/fixtures';
import { buildConversationListItems } from '../conversationList';

// A Friday. Dates without an offset are parsed in the local time zone.
const DATE_CONTEXT = { today: new Date('2027-02-19T00:00'), uses24HourClock: false };

function buildConversationAt(localTime: string) {
  return buildConversation({ lastMessageAt: new Date(localTime).toISOString() });
}

test.each([
  ['2027-02-20T00:01', 'Today', '12:01 AM'],
  ['2027-02-19T00:00', 'Today', '12:00 AM'],
  ['2027-02-18T23:59', 'Yesterday', '11:59 PM'],
  ['2027-02-15T00:00', 'This week', 'Mon'],
  ['2027-02-14T23:59', 'Last week', 'Feb 14'],
  ['2027-02-07T23:59', 'Earlier this month', 'Feb 7'],
  ['2027-01-31T12:00', 'January', 'Jan 31'],
  ['2026-02-19T12:00', 'February 2026', 'Feb 19'],
])('groups %s under "%s" with the label "%s"', (localTime, groupTitle, timeLabel) => {
  const items = buildConversationListItems([buildConversationAt(localTime)], DATE_CONTEXT);

  expect(items).toMatchObject([{ groupTitle, timeLabel }]);
});

test('follows a 24-hour clock setting', () => {
  const [item] = buildConversationListItems([buildConversationAt('2027-02-19T17:05')], {
    ...DATE_CONTEXT,
    uses24HourClock: true,
  });

  expect(item.timeLabel).toBe('17:05');
});

test('orders conversations newest first and indexes them within their group', () => {
  const [oldest, middle, newest] = ['2027-02-18T09:00', '2027-02-19T08:00', '2027-02-19T09:00'].map(
    buildConversationAt,
  );

  expect(buildConversationListItems([middle, oldest, newest], DATE_CONTEXT)).toMatchObject([
    { conversation: newest, index: 0, groupSize: 2 },
    { conversation: middle, index: 1, groupSize: 2 },
    { conversation: oldest, index: 0, groupSize: 1 },
  ]);
});

test('keeps the later of two entries with one id', () => {
  const listed = buildConversation();

  const items = buildConversationListItems(
    [{ ...listed, snippet: 'Draft: Hi' }, listed],
    DATE_CONTEXT,
  );

  expect(items).toMatchObject([{ conversation: listed }]);
});
