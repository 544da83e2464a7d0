import { AccessibilityInfo } from 'react-native';

/** Adds the methods that react-native-web's AccessibilityInfo lacks. */
export function extendAccessibilityInfo(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions =
    AccessibilityInfo.announceForAccessibility;
  // A browser's screen reader follows DOM focus.
  AccessibilityInfo.sendAccessibilityEvent = (instance, eventType) => {
    // On a phone, the screen reader's focus does not take the keyboard from a field.
    const isTyping = document.activeElement?.matches('input, textarea');
    if (eventType === 'focus' && instance instanceof HTMLElement && !isTyping) {
      // A control keeps its position in the tab order, and its focus ring.
      if (instance.tabIndex < 0) {
        instance.tabIndex = -1;
        instance.style.outline = 'none';
      }
      instance.focus({ preventScroll: true });
    }
  };
}
