import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { RowLabel, type RowLabelProps } from '../RowLabel';
import { WrappingRow } from '../WrappingRow';
import { FieldError } from './FieldError';

const MIN_LABEL_WIDTH = 80;

type LayoutProps = Readonly<{
  label: string;
  caption?: string;
  error?: string;
  children: ReactNode;
}>;

/** A label on the left and its control on the right. */
export function InlineField({
  error,
  children,
  ...labelProps
}: LayoutProps & RowLabelProps): ReactElement {
  const width = MIN_LABEL_WIDTH * useTheme().fontScale;
  return (
    <View style={styles.field}>
      <WrappingRow style={styles.row}>
        <View style={[styles.label, { width }]}>
          <RowLabel {...labelProps} />
        </View>
        {children}
      </WrappingRow>
      <FieldError message={error} />
    </View>
  );
}

/** A label above its control. `readback` restates the value that was understood. */
export function StackedField({
  label,
  caption,
  readback,
  error,
  children,
}: LayoutProps & Readonly<{ readback?: string }>): ReactElement {
  return (
    <View style={styles.field}>
      <WrappingRow isJustified>
        <AppText variant="detailStrong">{label}</AppText>
        {readback !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {readback}
          </AppText>
        )}
      </WrappingRow>
      {children}
      <FieldError message={error} />
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { justifyContent: 'flex-end', rowGap: 6 },
  label: { flexDirection: 'row', flexGrow: 1, maxWidth: '100%' },
});
