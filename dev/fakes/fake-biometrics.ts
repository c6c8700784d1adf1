import type {
  BiometricPrompt,
  Biometrics,
  BiometricType,
} from '../../src/services/biometrics/biometrics';

export class FakeBiometrics implements Biometrics {
  availableType: BiometricType | null = null;
  isUserRecognized = true;
  readonly prompts: BiometricPrompt[] = [];

  async getAvailableType(): Promise<BiometricType | null> {
    return this.availableType;
  }

  async authenticate(prompt: BiometricPrompt): Promise<boolean> {
    this.prompts.push(prompt);
    return this.availableType !== null && this.isUserRecognized;
  }
}
