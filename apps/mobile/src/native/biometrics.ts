import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';

// Below it, the library ignores allowDeviceCredentials and shows the biometric prompt again.
const MIN_PASSCODE_API_LEVEL = 30;

/** A `passcode` prompt accepts biometrics too: the library has no passcode-only prompt. */
export type PromptMethod = 'biometrics' | 'passcode';

export type PromptResult = 'success' | 'cancelled' | 'failed';

export interface PromptLabels {
  title: string;
  cancel: string;
  usePasscode: string;
}

export interface Biometrics {
  /** False without enrolment or a passcode, and on iOS during a lockout or if Face ID is denied. */
  isAvailable: (method: PromptMethod) => Promise<boolean>;
  showPrompt: (method: PromptMethod, labels: PromptLabels) => Promise<PromptResult>;
}

export const systemBiometrics: Biometrics = {
  async isAvailable(method) {
    if (
      method === 'passcode' &&
      Platform.OS === 'android' &&
      Platform.Version < MIN_PASSCODE_API_LEVEL
    ) {
      return false;
    }
    try {
      return (await createSensor(method).isSensorAvailable()).available;
    } catch {
      return false;
    }
  },

  async showPrompt(method, labels) {
    try {
      const { success } = await createSensor(method).simplePrompt({
        promptMessage: labels.title,
        cancelButtonText: labels.cancel,
        fallbackPromptMessage: labels.usePasscode,
      });
      return success ? 'success' : 'cancelled';
    } catch {
      // Android's error code is localized text, so a lockout cannot be told from other errors.
      return 'failed';
    }
  },
};

function createSensor(method: PromptMethod): ReactNativeBiometrics {
  return new ReactNativeBiometrics({ allowDeviceCredentials: method === 'passcode' });
}
