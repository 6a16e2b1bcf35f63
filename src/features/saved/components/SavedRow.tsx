import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { IconTile } from '@/shared/components/IconTile';
import { WrappingRow } from '@/shared/components/WrappingRow';
import { formatTimestampDate } from '@/shared/format/dateFormat';
import { CALCULATORS } from '@/shared/snapshot/calculators';
import { formatQuantity } from '@/shared/snapshot/lines';
import { createThemedStyles, useTheme } from '@/shared/theme/theme';
import { radius, spacing } from '@/shared/theme/tokens';
import type { SavedCalc } from '../savedCalc';

const DELETE_ACTION_WIDTH = 88;
const MIN_NAME_WIDTH = 140;
const MAX_TAP_DISTANCE = 10;
const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: '열기' },
  { name: 'rename', label: '이름 바꾸기' },
  { name: 'delete', label: '삭제' },
];

type Props = Readonly<{
  record: SavedCalc;
  isFirst: boolean;
  isLast: boolean;
  onRename: (record: SavedCalc) => void;
  onDelete: (id: string) => Promise<void>;
}>;

export const SavedRow = memo(function SavedRow({
  record,
  isFirst,
  isLast,
  onRename,
  onDelete,
}: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const navigation = useNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isPressed, setIsPressed] = useState(false);
  const { label, icon, tone } = CALCULATORS[record.type];
  const caption = `${label} · ${formatTimestampDate(record.createdAt)}`;
  const keyFigure = formatQuantity(record.summary);

  function openRecord(): void {
    navigation.navigate('Breakdown', { snapshot: record, savedId: record.id });
  }

  async function deleteRecord(): Promise<void> {
    await onDelete(record.id);
    // The row is still mounted only if the deletion failed.
    swipeableRef.current?.close();
  }

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'activate') openRecord();
    if (actionName === 'rename') onRename(record);
    if (actionName === 'delete') void deleteRecord();
  }

  const tap = Gesture.Tap().runOnJS(true).maxDistance(MAX_TAP_DISTANCE).onStart(openRecord);
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onBegin(() => setIsPressed(true))
    .onStart(() => onRename(record))
    .onFinalize(() => setIsPressed(false));

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_ACTION_WIDTH}
      overshootRight={false}
      onSwipeableWillOpen={deleteRecord}
      renderRightActions={() => (
        <View aria-hidden style={styles.deleteAction}>
          <Icon name="trash-outline" size={20} color="onDanger" />
          <AppText variant="captionStrong" color="onDanger">
            삭제
          </AppText>
        </View>
      )}
      containerStyle={[isFirst ? styles.first : styles.separated, isLast && styles.last]}
    >
      <GestureDetector gesture={Gesture.Exclusive(longPress, tap)} touchAction="pan-y">
        <View
          accessible
          role="button"
          aria-label={`${record.name}, ${keyFigure}, ${caption}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={[styles.row, isPressed && styles.pressed]}
        >
          <IconTile icon={icon} tone={tone} />
          <WrappingRow isJustified style={styles.content}>
            <View style={[styles.description, { width: MIN_NAME_WIDTH * fontScale }]}>
              <AppText variant="label" numberOfLines={2}>
                {record.name}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {caption}
              </AppText>
            </View>
            <AppText variant="label" isAmount>
              {keyFigure}
            </AppText>
          </WrappingRow>
        </View>
      </GestureDetector>
    </Swipeable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.track },
  content: { flex: 1 },
  description: { flexGrow: 1, maxWidth: '100%' },
  deleteAction: {
    width: DELETE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
