import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { createContext, memo, use, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { ActionBar } from './ActionBar';
import { PageScrollView } from './PageScrollView';
import { TabScreen } from './TabScreen';

type Slots = Readonly<{ headerAction?: ReactNode; footer?: ReactNode; children?: ReactNode }>;

// Content reaches the memoized frame through context, so a keystroke does not render the frame's
// scroll view and keyboard views again.
const SlotsContext = createContext<Slots>({});

/** The frame of a calculator tab: a scrolling form, and a footer that stays above the keyboard. */
export function CalculatorScreen({
  title,
  ...slots
}: Slots & Readonly<{ title: string }>): ReactElement {
  return (
    <SlotsContext value={slots}>
      <CalculatorFrame title={title} />
    </SlotsContext>
  );
}

const CalculatorFrame = memo(function CalculatorFrame({
  title,
}: Readonly<{ title: string }>): ReactElement {
  // The keyboard covers the tab bar, so the footer rises by that much less than its height.
  const tabBarHeight = useBottomTabBarHeight();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <TabScreen title={title} headerAction={<Slot name="headerAction" />}>
      <PageScrollView stickyFooterHeight={footerHeight}>
        <Slot name="children" />
      </PageScrollView>
      <KeyboardStickyView offset={{ opened: tabBarHeight }}>
        <ActionBar onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <Slot name="footer" />
        </ActionBar>
      </KeyboardStickyView>
    </TabScreen>
  );
});

function Slot({ name }: Readonly<{ name: keyof Slots }>): ReactNode {
  return use(SlotsContext)[name];
}
