export type BiometricType = 'face' | 'fingerprint' | 'generic';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Returns `null` if the phone has no enrolled biometric. */
  getAvailableType(): Promise<BiometricType | null>;
  /** Returns `false` if the user cancelled or was not recognised. */
  authenticate(prompt: BiometricPrompt): Promise<boolean>;
}
