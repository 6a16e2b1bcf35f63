import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS } from '../theme/tokens';

type Props = Readonly<{ isExpanded: boolean; children: ReactNode }>;

/** Animates its height open and closed. Collapsed content is not mounted. */
export function Collapsible({ isExpanded, children }: Props): ReactElement | null {
  const [isMounted, setIsMounted] = useState(isExpanded);
  if (isExpanded && !isMounted) setIsMounted(true);
  if (!isMounted) return null;
  return (
    <AnimatedHeight isExpanded={isExpanded} onAnimationEnd={setIsMounted}>
      {children}
    </AnimatedHeight>
  );
}

type AnimatedHeightProps = Props & Readonly<{ onAnimationEnd: (isExpanded: boolean) => void }>;

function AnimatedHeight({
  isExpanded,
  onAnimationEnd,
  children,
}: AnimatedHeightProps): ReactElement {
  const contentHeight = useSharedValue(0);
  const progress = useSharedValue(0);
  const heightStyle = useAnimatedStyle(() => ({ height: contentHeight.get() * progress.get() }));

  useEffect(() => {
    // withTiming follows the system's reduced-motion setting by default.
    progress.set(
      withTiming(isExpanded ? 1 : 0, { duration: ANIMATION_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(onAnimationEnd, isExpanded);
      }),
    );
  }, [isExpanded, onAnimationEnd, progress]);

  return (
    <Animated.View style={[styles.viewport, heightStyle]}>
      <View
        aria-hidden={!isExpanded}
        onLayout={({ nativeEvent }) => contentHeight.set(nativeEvent.layout.height)}
        style={styles.content}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
});
