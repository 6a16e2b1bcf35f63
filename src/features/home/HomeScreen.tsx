import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRatesStore } from '@/features/rates/ratesStore';
import { RateYearNotice } from '@/features/rates/RateYearNotice';
import { useRateSet } from '@/features/rates/useRateSet';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { Notice } from '@/shared/components/Notice';
import { PageScrollView } from '@/shared/components/screens/PageScrollView';
import { TabScreen } from '@/shared/components/screens/TabScreen';
import { formatTimestampDate } from '@/shared/format/dateFormat';
import { spacing } from '@/shared/theme/tokens';
import { BrandMark } from './components/BrandMark';
import { HomeSummaryCard } from './components/HomeSummaryCard';
import { HomeTiles } from './components/HomeTiles';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const rateSet = useRateSet();
  const lastRateCheck = useRatesStore(({ settings }) => settings.lastRateCheck);
  const hasOutdatedSet = useRatesStore((state) => state.hasOutdatedSet);
  const checkStatus = lastRateCheck
    ? `마지막 확인 ${formatTimestampDate(lastRateCheck)}`
    : '아직 확인하지 않았어요';

  return (
    <TabScreen
      title="또박급여"
      headerLeading={<BrandMark />}
      headerAction={
        <IconButton
          icon="settings-outline"
          label="설정"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <PageScrollView>
        {hasOutdatedSet && (
          <Notice
            tone="warning"
            message="내려받은 요율이 앱에 들어 있는 것보다 오래돼서 쓰지 않았어요."
          />
        )}
        <HomeSummaryCard rateSet={rateSet} />
        <AppText role="heading" variant="heading" style={styles.heading}>
          무엇을 계산할까요?
        </AppText>
        <HomeTiles />
        <RateYearNotice />
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
        >{`${rateSet.year}년 요율 · ${checkStatus}`}</AppText>
      </PageScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm, marginLeft: spacing.xs } });
