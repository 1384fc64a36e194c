import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { Icon } from 'react-native-paper';
import { useAppTheme } from './theme';

const REACH = 96;
/** A press that ends this soon after a swipe is the swipe's own release: a mouse fires both. */
const RELEASE_MS = 300;

interface SwipeRowProps {
  enabled?: boolean;
  onSwipe(): void;
  /** Gets a guard for the row's own press handler. */
  children(unlessSwiped: (onPress: () => void) => () => void): ReactNode;
}

/** A row that calls `onSwipe` when swiped to the left, and then closes again. */
export function SwipeRow({ enabled = true, onSwipe, children }: SwipeRowProps) {
  const { colors } = useAppTheme();
  const swipeable = useRef<Swipeable>(null);
  const quietUntil = useRef(0);
  const released = () => (quietUntil.current = Date.now() + RELEASE_MS);
  return (
    <Swipeable
      ref={swipeable}
      enabled={enabled}
      rightThreshold={REACH * 0.75}
      dragOffsetFromRightEdge={20}
      childrenContainerStyle={{ backgroundColor: colors.background }}
      onSwipeableOpenStartDrag={() => (quietUntil.current = Infinity)}
      onSwipeableWillClose={released}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        released();
        onSwipe();
      }}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon source="delete-outline" size={28} color={colors.error} />
        </View>
      )}
    >
      {children((onPress) => () => Date.now() > quietUntil.current && onPress())}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: REACH, alignItems: 'center', justifyContent: 'center' },
});
