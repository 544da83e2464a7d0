import { AccessibilityInfo } from 'react-native';

/** Returns the texts that useChangeAnnouncement has queued since the mock was last cleared. */
export function listAnnouncements() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([text]) => text);
}
