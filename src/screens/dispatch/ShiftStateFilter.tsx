import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import {
  countShiftsInState,
  SHIFT_STATES,
  type ShiftOverview,
  type ShiftState,
} from '../../domain/dispatch/day-overview';

interface ShiftStateFilterProps {
  overviews: readonly ShiftOverview[];
  /** `null` selects all. */
  selectedState: ShiftState | null;
  onSelect(state: ShiftState | null): void;
}

/** Offers only the states that occur. */
export function ShiftStateFilter({
  overviews,
  selectedState,
  onSelect,
}: ShiftStateFilterProps): ReactNode {
  const { t } = useTranslation();
  const options = [
    { state: null, label: t('dispatch.all'), count: overviews.length },
    ...SHIFT_STATES.map(state => ({
      state,
      label: t(`dispatch.states.${state}`),
      count: countShiftsInState(overviews, state),
    })),
  ].filter(
    ({ state, count }) =>
      count > 0 || state === null || state === selectedState,
  );

  return (
    <ChipGroup layout="scroll" role="radiogroup">
      {options.map(({ state, label, count }) => (
        <Chip
          key={state ?? 'all'}
          label={`${label} ${count}`}
          variant="surface"
          selected={state === selectedState}
          onPress={() => onSelect(state)}
        />
      ))}
    </ChipGroup>
  );
}
