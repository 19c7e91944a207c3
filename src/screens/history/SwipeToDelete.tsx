import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, PressableScale, Text } from '../../components/ui';
import { colors, maxFontScales, sizes, spacing } from '../../design-system';

const ACTION_WIDTH = 2 * sizes.touchTarget;

interface SwipeToDeleteProps {
  /** Identifies the content. A change closes the row without animation, because the list has recycled it. */
  itemId: string;
  /** True from the start of a drag until the row has closed. Setting it to false closes the row. */
  isSwiped: boolean;
  onSwipeStart(): void;
  onClose(): void;
  onDelete(): void;
  children: ReactNode;
}

export function SwipeToDelete({
  itemId,
  isSwiped,
  onSwipeStart,
  onClose,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  useEffect(() => {
    const swipeable = swipeableRef.current;
    return () => swipeable?.reset();
  }, [itemId]);
  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isSwiped ? () => swipeable?.close() : undefined;
  }, [isSwiped]);

  // The container always renders, because Swipeable measures it before it reports a drag.
  const renderAction = (): ReactElement => (
    <View style={styles.action}>
      {isSwiped && (
        <PressableScale aria-label="Delete" onPress={onDelete} style={styles.button}>
          <Icon icon={Trash2} color={colors.textOnFill} />
          <Text
            variant="control"
            weight="bold"
            color={colors.textOnFill}
            maxFontSizeMultiplier={maxFontScales.heading}
          >
            Delete
          </Text>
        </PressableScale>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableClose={onClose}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, backgroundColor: colors.danger },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
