import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import type { SavedNetPay } from '@/features/saved/savedCalc';
import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Icon } from '@/shared/components/Icon';
import { RowLabel } from '@/shared/components/RowLabel';
import { Touchable } from '@/shared/components/Touchable';
import { createThemedStyles } from '@/shared/theme/theme';
import { radius, spacing } from '@/shared/theme/tokens';

type Props = Readonly<{
  label: string;
  records: readonly SavedNetPay[];
  selected: SavedNetPay;
  onSelect: (id: string) => void;
}>;

export function RecordPicker({ label, records, selected, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderOption({ id, name, description, summary }: SavedNetPay): ReactElement {
    const isSelected = id === selected.id;
    return (
      <Touchable
        role="radio"
        aria-label={`${name}, ${description}`}
        aria-checked={isSelected}
        onPress={() => {
          onSelect(id);
          setIsSheetOpen(false);
        }}
        style={styles.option}
      >
        <RowLabel
          label={name}
          caption={`${description} · ${summary.basis}`}
          color={isSelected ? 'primary' : 'text'}
        />
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'placeholder'}
        />
      </Touchable>
    );
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${selected.name}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.picker}
      >
        <View style={styles.nameRow}>
          <AppText variant="detailStrong" numberOfLines={2} style={styles.name}>
            {selected.name}
          </AppText>
          <Icon name="chevron-down" size={16} />
        </View>
        <AppText variant="caption" color="textSecondary">
          {selected.name === selected.description ? selected.summary.basis : selected.description}
        </AppText>
      </Touchable>
      {isSheetOpen && (
        <BottomSheet
          title="어떤 계산을 비교할까요?"
          hasOwnScrollView
          onClose={() => setIsSheetOpen(false)}
        >
          <FlatList data={records} renderItem={({ item }) => renderOption(item)} />
        </BottomSheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: {
    flex: 1,
    paddingVertical: 14,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
}));
