import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../themes/tones';
import { AppPressable } from '../AppPressable';
import { Divider } from '../Divider';
import { Icon, type IconComponent } from '../Icon';
import { ListRow } from '../ListRow';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  tone?: Tone;
}

interface OptionSheetProps<Value> extends Omit<BottomSheetProps, 'children'> {
  options: readonly SheetOption<Value>[];
  /** Where given, the options are radio buttons; otherwise they are plain buttons. */
  selectedValue?: Value | null;
  /** Called after `onClose`. */
  onSelect(value: Value): void;
}

export function OptionSheet<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isRadioGroup = selectedValue !== undefined;

  function selectValue(value: Value): void {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <BottomSheet {...sheetProps}>
      <View role={isRadioGroup ? 'radiogroup' : undefined}>
        {options.map(({ value, label, description, icon, tone }, index) => (
          <Fragment key={value}>
            {index > 0 && <Divider />}
            <AppPressable
              role={isRadioGroup ? 'radio' : 'button'}
              aria-label={[label, description].filter(Boolean).join(', ')}
              aria-checked={isRadioGroup ? value === selectedValue : undefined}
              onPress={() => selectValue(value)}
            >
              <ListRow
                title={label}
                subtitle={description}
                icon={icon}
                tone={tone}
                titleWeight={value === selectedValue ? 'bold' : 'medium'}
                trailing={
                  value === selectedValue && (
                    <Icon icon={Check} color="primary" strokeWidth={3} />
                  )
                }
              />
            </AppPressable>
          </Fragment>
        ))}
      </View>
    </BottomSheet>
  );
}
