import type { Shift } from '../domain/schemas/shift';

export function useShiftProgress(_shift: Shift | undefined): {
  doneCount: number;
  taskCount: number;
} {
  return { doneCount: 0, taskCount: 0 };
}
