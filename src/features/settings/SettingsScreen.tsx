import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRatesStore } from '@/features/rates/ratesStore';
import { useSavedList } from '@/features/saved/savedListStore';
import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Card, Divider } from '@/shared/components/Card';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { LinkRow } from '@/shared/components/LinkRow';
import { PageScrollView } from '@/shared/components/screens/PageScrollView';
import { useShowToast } from '@/shared/components/Toast';
import { ValueRow } from '@/shared/components/ValueRow';
import { removeStorageKeys } from '@/shared/storage/storedValues';
import { spacing } from '@/shared/theme/tokens';
import fontLicense from '../../../assets/fonts/license.json';
import { RatesCard } from './RatesCard';

type Props = Readonly<{
  /** Remounts the app with fresh stores, once storage is empty. */
  onReset: () => void;
}>;

export function SettingsScreen({ onReset }: Props): ReactElement {
  const [openSheet, setOpenSheet] = useState<'license' | 'reset' | null>(null);
  const stopChecks = useRatesStore((state) => state.stopChecks);
  const resumeChecks = useRatesStore((state) => state.resumeChecks);
  const deleteAllRecords = useSavedList((state) => state.deleteAllRecords);
  const showToast = useShowToast();
  const closeSheet = (): void => setOpenSheet(null);

  async function resetAllData(): Promise<void> {
    await stopChecks();
    try {
      await deleteAllRecords();
      await removeStorageKeys();
    } catch (error) {
      resumeChecks();
      throw error;
    }
    onReset();
    showToast('모든 데이터를 지웠어요');
  }

  return (
    <>
      <PageScrollView hasBottomInset>
        <RatesCard />
        <Card style={styles.notices}>
          <AppText role="heading" variant="heading">
            알아 두세요
          </AppText>
          <AppText variant="detail" color="textSecondary">
            소득세는 추정치이고, 회사 급여에는 다른 항목이 있을 수 있어요. 계산 결과는 참고용이라
            법적 효력이 없어요.
          </AppText>
          <AppText variant="detail" color="textSecondary">
            입력한 금액과 저장한 계산은 어디에도 보내지 않아요. 인터넷은 새 요율을 받을 때만 써요.
          </AppText>
        </Card>
        <Card isList style={styles.links}>
          <View style={styles.version}>
            <ValueRow label="앱 버전" value={Constants.expoConfig?.version} />
          </View>
          <Divider />
          <LinkRow label="글꼴 라이선스" color="text" onPress={() => setOpenSheet('license')} />
          <Divider />
          <LinkRow
            label="모든 데이터 초기화"
            color="danger"
            onPress={() => setOpenSheet('reset')}
          />
        </Card>
      </PageScrollView>
      {openSheet === 'license' && (
        <BottomSheet title="글꼴 라이선스" onClose={closeSheet}>
          <AppText color="textSecondary">
            또박급여는 프리텐다드 글꼴을 써요. 아래는 라이선스 원문이에요.
          </AppText>
          {fontLicense.map((paragraph) => (
            <AppText key={paragraph} variant="caption" color="textSecondary">
              {paragraph}
            </AppText>
          ))}
          <Button label="확인" variant="secondary" onPress={closeSheet} />
        </BottomSheet>
      )}
      {openSheet === 'reset' && (
        <ConfirmSheet
          title="모든 데이터를 지울까요?"
          message="저장한 계산, 입력한 값, 내려받은 요율과 설정이 모두 지워져요. 되돌릴 수 없어요."
          confirmLabel="모두 지우기"
          failureMessage="다 지우지 못했어요. 다시 눌러 주세요"
          onConfirm={resetAllData}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
  links: { gap: spacing.xs },
  version: { paddingVertical: spacing.md },
});
