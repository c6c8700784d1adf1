import type { MopStep } from './schemas/company';
import { DEFAULT_LANGUAGE, type Language } from './schemas/language';

/** Falls back to German, then to any language that the step has. */
export function getMopStepText({ text }: MopStep, language: Language): string {
  const candidates = [
    text[language],
    text[DEFAULT_LANGUAGE],
    ...Object.values(text),
  ];
  return candidates.find(candidate => candidate?.trim()) ?? '';
}

export function sortMopSteps(steps: readonly MopStep[]): MopStep[] {
  return [...steps].sort((left, right) => left.order - right.order);
}
