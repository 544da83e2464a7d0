import { fireEvent, render, screen } from '@testing-library/react-native';

import { systemMediaPlayer } from './mediaPlayer';

jest.mock('react-native-video', () => 'Video');

function renderPlayer(seekRequest = null) {
  const seek = jest.fn();
  const handlers = { onLoad: jest.fn(), onProgress: jest.fn(), onInterrupt: jest.fn() };
  render(
    <systemMediaPlayer.Player
      uri="file:///a.m4a"
      isPaused={false}
      rate={1}
      seekRequest={seekRequest}
      {...handlers}
    />,
    { createNodeMock: () => ({ seek }) }
  );
  return { seek, ...handlers };
}

it('plays once the file has loaded', () => {
  renderPlayer();

  fireEvent(screen.root, 'load');

  expect(screen.root.props.paused).toBe(false);
});

it('ignores the silent switch', () => {
  renderPlayer();

  expect(screen.root.props.ignoreSilentSwitch).toBe('ignore');
});

it('does not seek before the file has loaded', () => {
  const { seek } = renderPlayer({ positionMs: 4500 });

  expect(seek).not.toHaveBeenCalled();
});

it('seeks in seconds', () => {
  const { seek } = renderPlayer({ positionMs: 4500 });

  fireEvent(screen.root, 'load');

  expect(seek.mock.calls).toEqual([[4.5]]);
});

it('reports progress in milliseconds', () => {
  const { onProgress } = renderPlayer();

  fireEvent(screen.root, 'progress', { currentTime: 1.25 });

  expect(onProgress).toHaveBeenCalledWith(1250);
});

it.each([
  ['audioBecomingNoisy', undefined, 1],
  ['audioFocusChanged', { hasAudioFocus: false }, 1],
  ['audioFocusChanged', { hasAudioFocus: true }, 0],
])('maps %s with %j to %d interruptions', (eventName, payload, expectedCount) => {
  const { onInterrupt } = renderPlayer();

  fireEvent(screen.root, eventName, payload);

  expect(onInterrupt).toHaveBeenCalledTimes(expectedCount);
});
