import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { ActionBar } from './ActionBar';
import { PageScrollView } from './PageScrollView';
import { TabScreen } from './TabScreen';

type Props = Readonly<{
  title: string;
  headerAction?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}>;

/** The frame of a calculator tab: a scrolling form, and a footer that stays above the keyboard. */
export function CalculatorScreen({ title, headerAction, footer, children }: Props): ReactElement {
  // The keyboard covers the tab bar, so the footer rises by that much less than its height.
  const tabBarHeight = useBottomTabBarHeight();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <TabScreen title={title} headerAction={headerAction}>
      <PageScrollView stickyFooterHeight={footerHeight}>{children}</PageScrollView>
      <KeyboardStickyView offset={{ opened: tabBarHeight }}>
        <ActionBar onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </ActionBar>
      </KeyboardStickyView>
    </TabScreen>
  );
}
