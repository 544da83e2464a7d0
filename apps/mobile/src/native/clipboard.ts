import NativeClipboard from '@react-native-clipboard/clipboard';

export interface Clipboard {
  copyText: (text: string) => void;
}

export const systemClipboard: Clipboard = { copyText: text => NativeClipboard.setString(text) };
