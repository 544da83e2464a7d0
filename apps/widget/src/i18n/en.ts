export const launcher = {
  open: 'Open chat',
  close: 'Close chat',
  connecting: 'Connecting…',
  formatTitle: (name: string): string => `Chat with ${name}`,
  formatUnreadCount: (count: number): string =>
    count === 1 ? '1 unread message' : `${count} unread messages`,
};

export const chat = {
  close: launcher.close,
  subtitle: 'We reply right here',
  greeting: 'Hi! How can we help?',
  transcript: 'Messages',
  loading: 'Loading messages…',
  loadEarlier: 'Show earlier messages',
  loadFailed: 'Your messages could not be loaded.',
  offline: 'No connection. Your messages will be sent when it is back.',
  throttled: 'Too many messages at once. The rest will be sent after a pause.',
  retry: 'Retry',
  delete: 'Delete',
  you: 'You',
  ai: 'AI',
  automaticReply: 'Automatic reply',
  sending: 'Sending',
  delivered: 'Delivered',
  read: 'Read',
  failed: 'Not sent',
  photo: 'Photo',
  photoFailed: 'The photo could not be loaded.',
  message: 'Message',
  send: 'Send',
  formatTooLong: (length: string, limit: string): string =>
    `This message is too long: ${length} of ${limit} characters.`,
  profileTitle: 'Your details',
  profilePrompt: 'Add your name and contact',
  profileHint: 'All optional. They let us reach you if you leave this page.',
  name: 'Name',
  email: 'E-mail',
  phone: 'Phone',
  nameInvalid: 'Enter a name of up to 200 characters.',
  emailInvalid: 'Enter an address such as name@example.com.',
  phoneInvalid: 'Enter the full number, starting with + and the country code.',
  save: 'Save',
  saving: 'Saving…',
  saveFailed: 'Your details could not be saved. Check your connection and try again.',
  cancel: 'Cancel',
};

export type LauncherText = typeof launcher;
export type ChatText = typeof chat;
