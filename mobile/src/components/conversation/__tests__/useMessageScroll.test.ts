import { act, renderHook } from '@testing-library/react-native';
import { buildMessage } from '../../../../test/fixtures';
import { useMessageScroll } from '../useMessageScroll';

const VIEWPORT_HEIGHT = 600;
const QUESTION_TOP = 2_000;

/** The list starts scrolled to the end of 2,200 points of content. */
function renderScroll({ lastRowType = 'pendingReply', questionHeight = 70 } = {}) {
  const rowTops = [QUESTION_TOP, QUESTION_TOP + questionHeight];
  const list = { getLayout: (index) => ({ y: rowTops[index] }), scrollToOffset: jest.fn() };
  const rows = [
    { key: 'question', type: 'userMessage' },
    { key: 'reply', type: lastRowType, message: buildMessage({ role: 'assistant' }) },
  ];
  const { result } = renderHook(() => useMessageScroll({ current: list }, rows, jest.fn()));
  let contentHeight = 0;

  function setContentHeight(height: number) {
    contentHeight = height;
    act(() => result.current.scrollProps.onContentSizeChange(390, height));
    act(() => jest.runOnlyPendingTimers());
  }
  function setViewportHeight(height: number) {
    act(() => result.current.scrollProps.onLayout({ nativeEvent: { layout: { height } } }));
  }
  function setOffset(y: number) {
    const nativeEvent = {
      contentOffset: { y },
      contentSize: { height: contentHeight },
      layoutMeasurement: { height: VIEWPORT_HEIGHT },
    };
    act(() => result.current.scrollProps.onScroll({ nativeEvent }));
  }

  setViewportHeight(VIEWPORT_HEIGHT);
  setContentHeight(2_200);
  setOffset(1_600);
  list.scrollToOffset.mockClear();
  const getRequestedOffsets = () => list.scrollToOffset.mock.calls.map(([{ offset }]) => offset);
  return { result, setContentHeight, setViewportHeight, setOffset, getRequestedOffsets };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('follows a growing reply until its question reaches the top', () => {
  const { setContentHeight, getRequestedOffsets } = renderScroll();

  setContentHeight(2_300);
  setContentHeight(3_500);

  expect(getRequestedOffsets()).toEqual([1_700, QUESTION_TOP]);
});

test('scrolls to new content only in the next frame', () => {
  const { result, getRequestedOffsets } = renderScroll();

  act(() => result.current.scrollProps.onContentSizeChange(390, 2_300));
  expect(getRequestedOffsets()).toEqual([]);
  act(() => jest.runOnlyPendingTimers());

  expect(getRequestedOffsets()).toEqual([1_700]);
});

test('scrolls past most of a long question to show its reply', () => {
  const { setContentHeight, getRequestedOffsets } = renderScroll({ questionHeight: 1_000 });

  setContentHeight(4_500);

  expect(getRequestedOffsets()).toEqual([2_820]);
});

test('holds the position after the user scrolls up', () => {
  const { result, setOffset, setContentHeight, getRequestedOffsets } = renderScroll();

  setOffset(900);
  setContentHeight(2_300);

  expect(getRequestedOffsets()).toEqual([]);
  expect(result.current.isJumpButtonVisible).toBe(true);
});

test('follows the end again after a jump to the latest message', () => {
  const { result, setOffset, setContentHeight, getRequestedOffsets } = renderScroll();
  setOffset(900);

  act(() => result.current.jumpToLatest());
  setContentHeight(3_500);

  expect(getRequestedOffsets()).toEqual([1_600, 2_900]);
});

test('does not scroll during a drag', () => {
  const { result, setContentHeight, getRequestedOffsets } = renderScroll();

  act(() => result.current.scrollProps.onScrollBeginDrag());
  setContentHeight(2_300);

  expect(getRequestedOffsets()).toEqual([]);
});

test('keeps the end of the last reply above the keyboard', () => {
  const { setViewportHeight, getRequestedOffsets } = renderScroll({ lastRowType: 'reply' });

  setViewportHeight(100);

  expect(getRequestedOffsets()).toEqual([2_100]);
});
