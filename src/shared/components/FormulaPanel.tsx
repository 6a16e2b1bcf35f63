import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BreakdownLine } from '../snapshot/calculationSnapshot';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Divider, InsetPanel } from './Card';
import { WrappingRow } from './WrappingRow';

export type FormulaDetails = Pick<
  BreakdownLine,
  'formula' | 'steps' | 'explanations' | 'legalReference'
>;

export function FormulaPanel({ details }: Readonly<{ details: FormulaDetails }>): ReactElement {
  const { formula, steps = [], explanations, legalReference } = details;
  return (
    <InsetPanel style={styles.panel}>
      {steps.length > 0 && (
        <View style={styles.steps}>
          {steps.map((step) => (
            <View key={step.label} accessible>
              <WrappingRow>
                <AppText variant="detail" style={styles.stepLabel}>
                  {step.label}
                </AppText>
                <AppText variant="detailStrong" isAmount style={styles.stepResult}>
                  {step.result}
                </AppText>
              </WrappingRow>
              {step.formula !== undefined && (
                <AppText variant="caption" color="textSecondary">
                  {insertNonBreakingSpaces(step.formula)}
                </AppText>
              )}
            </View>
          ))}
          <Divider />
        </View>
      )}
      <AppText variant="detailStrong">{insertNonBreakingSpaces(formula)}</AppText>
      {explanations.map((explanation) => (
        <AppText key={explanation} variant="detail" color="textSecondary">
          {explanation}
        </AppText>
      ))}
      {legalReference !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {legalReference}
        </AppText>
      )}
    </InsetPanel>
  );
}

/** Joins each operator to its right operand, so that a wrapped line starts with the operator. */
function insertNonBreakingSpaces(formula: string): string {
  return formula.replace(/([=+−×÷]) /g, '$1\u00A0');
}

const styles = StyleSheet.create({
  panel: { marginBottom: spacing.sm },
  steps: { gap: 10, marginBottom: 6 },
  stepLabel: { flexShrink: 1 },
  stepResult: { marginLeft: 'auto' },
});
