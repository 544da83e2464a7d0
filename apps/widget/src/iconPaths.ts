// Stroked paths on a 24 by 24 grid. Separate constants, so that the loader bundles only its own.
export const ALERT_ICON = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 8v4.5M12 16v.01';
export const CHAT_ICON = 'M3 21v-9a9 9 0 1 1 9 9zM9 15l6-6';
export const CLOCK_ICON = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7v5l3 2';
export const CLOSE_ICON = 'M6 6l12 12M18 6 6 18';
export const COLLAPSE_ICON = 'm6 10 6 6 6-6';
export const DELIVERED_ICON = 'm5 13 4 4L19 7';
export const PERSON_ICON = 'M12 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM5 20c1-6 13-6 14 0';
export const READ_ICON = 'm2 13 4 4L16 7M12 17 22 7';
export const SEND_ICON = 'M12 19V5M6 11l6-6 6 6';
export const SPARKLE_ICON = 'M12 3c1 6 3 8 9 9-6 1-8 3-9 9-1-6-3-8-9-9 6-1 8-3 9-9z';
