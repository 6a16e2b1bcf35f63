import { setStringAsync } from 'expo-clipboard';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NameSheet } from '@/features/saved/NameSheet';
import { useSavedList } from '@/features/saved/savedListStore';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { ActionBar } from '@/shared/components/screens/ActionBar';
import { useShowToast } from '@/shared/components/Toast';
import { usePlatformServices } from '@/shared/platform/platformServices';
import type { CalculationSnapshot } from '@/shared/snapshot/calculationSnapshot';
import { buildShareText } from '../buildShareText';

const DOUBLE_TAP_INTERVAL_MS = 300;

type Props = Readonly<{ snapshot: CalculationSnapshot }>;

export function CopyButton({ snapshot }: Props): ReactElement {
  const showToast = useShowToast();

  async function copyText(): Promise<void> {
    const isCopied = await setStringAsync(buildShareText(snapshot)).catch(() => false);
    showToast(isCopied ? '복사했어요' : '복사하지 못했어요. 다시 해 주세요.');
  }

  return <IconButton icon="copy-outline" size={22} label="계산 내역 복사" onPress={copyText} />;
}

export function BreakdownActions({
  snapshot,
  saveLabel,
}: Props & Readonly<{ saveLabel: string }>): ReactElement {
  const insets = useSafeAreaInsets();
  const { shareText } = usePlatformServices();
  const saveRecord = useSavedList((state) => state.saveRecord);
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closedAtRef = useRef(-Infinity);

  function openSheet(): void {
    // The second tap of a double tap in the sheet lands on the button underneath.
    if (performance.now() - closedAtRef.current > DOUBLE_TAP_INTERVAL_MS) setIsSheetOpen(true);
  }

  function closeSheet(): void {
    closedAtRef.current = performance.now();
    setIsSheetOpen(false);
  }

  function shareSnapshot(): void {
    shareText(buildShareText(snapshot)).catch(() =>
      showToast('공유하지 못했어요. 위의 복사 버튼을 써 보세요.'),
    );
  }

  return (
    <>
      <ActionBar bottomInset={insets.bottom}>
        <Button
          label="공유"
          icon="share-outline"
          variant="secondary"
          onPress={shareSnapshot}
          style={styles.share}
        />
        <Button label={saveLabel} icon="bookmark-outline" onPress={openSheet} style={styles.save} />
      </ActionBar>
      {isSheetOpen && (
        <NameSheet
          title="어떤 이름으로 저장할까요?"
          initialName={snapshot.description}
          successMessage="저장했어요"
          onSubmit={(name) => saveRecord(name, snapshot)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1 }, save: { flexGrow: 2 } });
