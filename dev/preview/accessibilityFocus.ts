import { AccessibilityInfo } from 'react-native';

/** react-native-web lacks `sendAccessibilityEvent`. A browser's screen reader follows DOM focus. */
export function installAccessibilityFocus(): void {
  AccessibilityInfo.sendAccessibilityEvent = (instance, eventType) => {
    // On a phone, the screen reader's focus does not take the keyboard from a field.
    const isTyping = document.activeElement?.matches('input, textarea');
    if (eventType === 'focus' && instance instanceof HTMLElement && !isTyping) {
      instance.tabIndex = -1;
      instance.style.outline = 'none';
      instance.focus({ preventScroll: true });
    }
  };
}
