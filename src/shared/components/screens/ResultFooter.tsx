import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { CalculationSnapshot } from '../../snapshot/calculationSnapshot';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FittedAmount } from '../FittedAmount';

type Props = Readonly<{
  label: string;
  /** Null while the form is incomplete or invalid, when `hint` shows instead. */
  result: Readonly<{ text: string; buildSnapshot: () => CalculationSnapshot }> | null;
  hint: string;
}>;

/** A calculator's live headline figure, and the button that opens its Breakdown. */
export function ResultFooter({ label, result, hint }: Props): ReactElement {
  const navigation = useNavigation();

  const openBreakdown = useLatestCallback(() => {
    if (!result) return;
    Keyboard.dismiss();
    navigation.navigate('Breakdown', { snapshot: result.buildSnapshot() });
  });

  return (
    <>
      <View accessible aria-label={`${label} ${result?.text ?? hint}`} style={styles.figure}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        {result ? (
          <FittedAmount text={result.text} variant="title" />
        ) : (
          <AppText variant="detailStrong" color="textSecondary" numberOfLines={2}>
            {hint}
          </AppText>
        )}
      </View>
      <Button label="계산하기" isDisabled={!result} onPress={openBreakdown} style={styles.button} />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, paddingLeft: spacing.xs },
  button: { minWidth: '39%' },
});
