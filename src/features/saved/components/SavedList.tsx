import { useState, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useOpenTab } from '@/navigation/useOpenTab';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { EmptyState } from '@/shared/components/EmptyState';
import type { CalculationType } from '@/shared/snapshot/calculationSnapshot';
import { CALCULATION_TYPES, CALCULATORS } from '@/shared/snapshot/calculators';
import { spacing } from '@/shared/theme/tokens';
import { NameSheet } from '../NameSheet';
import type { SavedCalc } from '../savedCalc';
import { useSavedList } from '../savedListStore';
import { useDeleteWithUndo } from '../useDeleteWithUndo';
import { SavedRow } from './SavedRow';
import { UnreadableNotice } from './UnreadableNotice';

export function SavedList(): ReactElement {
  const records = useSavedList((state) => state.records);
  const hasUnreadableRecords = useSavedList((state) => state.unreadableCount > 0);
  const renameRecord = useSavedList((state) => state.renameRecord);
  const deleteWithUndo = useDeleteWithUndo();
  const [typeFilter, setTypeFilter] = useState<CalculationType | null>(null);
  const [renameTarget, setRenameTarget] = useState<SavedCalc | null>(null);
  const visibleRecords = typeFilter ? records.filter(({ type }) => type === typeFilter) : records;

  return (
    <>
      <View role="radiogroup" aria-label="계산 종류">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.filters}
        >
          <Chip
            label={`전체 ${records.length}`}
            variant="onPage"
            isSelected={typeFilter === null}
            onPress={() => setTypeFilter(null)}
          />
          {CALCULATION_TYPES.map((type) => (
            <Chip
              key={type}
              label={CALCULATORS[type].label}
              variant="onPage"
              isSelected={typeFilter === type}
              onPress={() => setTypeFilter(type)}
            />
          ))}
        </ScrollView>
      </View>
      <FlatList
        data={visibleRecords}
        windowSize={5}
        renderItem={({ item, index }) => (
          <SavedRow
            record={item}
            isFirst={index === 0}
            isLast={index === visibleRecords.length - 1}
            onRename={setRenameTarget}
            onDelete={deleteWithUndo}
          />
        )}
        ListHeaderComponent={hasUnreadableRecords ? UnreadableNotice : null}
        ListHeaderComponentStyle={styles.notice}
        ListEmptyComponent={typeFilter && <EmptyFilterState type={typeFilter} />}
        ListFooterComponent={visibleRecords.length > 0 ? GestureHint : null}
        contentContainerStyle={styles.list}
      />
      {renameTarget && (
        <NameSheet
          title="어떤 이름으로 바꿀까요?"
          initialName={renameTarget.name}
          successMessage="이름을 바꿨어요"
          onSubmit={(name) => renameRecord(renameTarget.id, name)}
          onClose={() => setRenameTarget(null)}
        />
      )}
    </>
  );
}

function EmptyFilterState({ type }: Readonly<{ type: CalculationType }>): ReactElement {
  const openTab = useOpenTab();
  const { label, icon, tone, route } = CALCULATORS[type];
  return (
    <View>
      <EmptyState
        icon={icon}
        tone={tone}
        title={`${label} 계산이 없어요`}
        message="계산 내역에서 저장을 누르면 여기에 모여요."
      />
      <Button label={`${label} 계산하기`} variant="secondary" onPress={() => openTab(route)} />
    </View>
  );
}

function GestureHint(): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" isCentered style={styles.hint}>
      밀어서 삭제하고, 길게 눌러 이름을 바꿔요
    </AppText>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  notice: { marginBottom: spacing.md },
  hint: { marginTop: spacing.md },
});
