import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchAs, pressButton, pressControl } from '../../test/actions.ts';
import { server } from '../../test/server.ts';

/** Returns the responder event of one finger that has moved from `previous` to `current`. */
function createTouchEvent(previous, current) {
  const touch = {
    touchActive: true,
    previousPageX: previous.x,
    currentPageX: current.x,
    currentTimeStamp: current.timeMs,
  };
  return {
    touchHistory: {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: current.timeMs,
    },
  };
}

async function swipeFromEdge(points: { x: number; timeMs: number }[]) {
  const handlers = screen.getByTestId('swipe-edge').props;
  const start = { x: 0, timeMs: 0 };
  const moves = points.map((point, index) => createTouchEvent(points[index - 1] ?? start, point));
  await act(async () => handlers.onResponderGrant(createTouchEvent(start, start)));
  await act(async () => moves.forEach((move) => handlers.onResponderMove(move)));
  await act(async () => handlers.onResponderRelease(moves.at(-1)));
}

beforeEach(async () => {
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  await launchAs(await server.createMember());
  await pressButton('Log activity');
});

describe('the edge swipe', () => {
  test.each([
    ['long and slow', [{ x: 150, timeMs: 2000 }]],
    ['short and fast', [{ x: 40, timeMs: 40 }]],
  ])('closes the screen when it is %s', async (_description, points) => {
    await swipeFromEdge(points);

    await waitFor(() =>
      expect(screen.queryByTestId('stack-card', { includeHiddenElements: true })).toBeNull(),
    );
  });

  test.each([
    ['short and slow', [{ x: 40, timeMs: 2000 }]],
    [
      'reversed at the end',
      [
        { x: 200, timeMs: 1000 },
        { x: 150, timeMs: 1050 },
      ],
    ],
  ])('keeps the screen when it is %s', async (_description, points) => {
    await swipeFromEdge(points);

    expect(screen.getByRole('radio', { name: 'Run' })).toBeOnTheScreen();
  });

  test('asks before it discards a form', async () => {
    await pressControl('radio', 'Swim');

    await swipeFromEdge([{ x: 150, timeMs: 2000 }]);

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

test('screen reader focus moves to the title of the opened screen', async () => {
  await waitFor(() => expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalled());

  const [view, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([view.props.children, eventType]).toEqual(['Log activity', 'focus']);
});
