import {
  Children,
  isValidElement,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { SCREEN_MARGIN, spacing, TOUCH_TARGET } from '../themes/tokens';
import type { ChipProps } from './Chip';

interface ChipScrollViewProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  children: ReactNode;
}

/** One line of chips that extends over the screen margins and scrolls the selected chip into view. */
export function ChipScrollView({
  children,
  ...viewProps
}: ChipScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const shouldReduceMotion = useReduceMotion();
  const [offsets, setOffsets] = useState<Record<number, number>>({});
  const chips = Children.toArray(children).filter(isValidElement<ChipProps>);
  const selectedOffset = offsets[chips.findIndex(chip => chip.props.selected)];

  useEffect(() => {
    if (selectedOffset !== undefined) {
      // A part of the previous chip stays visible, which shows that the line scrolls.
      const x = Math.max(0, selectedOffset - TOUCH_TARGET);
      scrollView.current?.scrollTo({ x, animated: !shouldReduceMotion });
    }
  }, [selectedOffset, shouldReduceMotion]);

  return (
    <ScrollView
      {...viewProps}
      ref={scrollView}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {chips.map((chip, index) => (
        <View
          key={chip.key}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets(previousOffsets => ({
              ...previousOffsets,
              [index]: layout.x,
            }))
          }
        >
          {chip}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
