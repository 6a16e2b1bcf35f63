import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useSavedList } from '@/features/saved/savedListStore';
import type { StackScreenProps } from '@/navigation/routes';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { HeroCard } from '@/shared/components/HeroCard';
import { IconTile } from '@/shared/components/IconTile';
import { LinkRow } from '@/shared/components/LinkRow';
import { Notice } from '@/shared/components/Notice';
import { PageScrollView } from '@/shared/components/screens/PageScrollView';
import { formatNumber } from '@/shared/format/numberFormat';
import type { CalculationSnapshot } from '@/shared/snapshot/calculationSnapshot';
import { ESTIMATE_NOTICE } from '@/shared/snapshot/calculators';
import { groupLinesBySection, UNIT_LABELS } from '@/shared/snapshot/lines';
import { BreakdownActions, CopyButton } from './components/BreakdownActions';
import { ConditionsCard } from './components/ConditionsCard';
import { LinesCard } from './components/LinesCard';
import { SavedRecordCard } from './components/SavedRecordCard';
import { ShareBar } from './components/ShareBar';

export function BreakdownScreen({
  navigation,
  route,
}: StackScreenProps<'Breakdown'>): ReactElement {
  const record = useSavedList(({ records }) =>
    records.find(({ id }) => id === route.params.savedId),
  );
  const [recalculated, setRecalculated] = useState<CalculationSnapshot | null>(null);
  const snapshot = record ? (recalculated ?? record) : route.params.snapshot;
  const { amount, unit, warning, ...summary } = snapshot.summary;

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <CopyButton snapshot={snapshot} /> });
  }, [navigation, snapshot]);

  return (
    <>
      <PageScrollView>
        {record && (
          <SavedRecordCard
            record={record}
            recalculated={recalculated}
            onRecalculatedChange={setRecalculated}
          />
        )}
        <HeroCard {...summary} amountText={formatNumber(amount)} unit={UNIT_LABELS[unit]}>
          {snapshot.type === 'net' && <ShareBar snapshot={snapshot} />}
        </HeroCard>
        {warning !== undefined && <Notice tone="warning" message={warning} />}
        {groupLinesBySection(snapshot.lines).map((section, index) => (
          <LinesCard
            key={section.title}
            section={section}
            hasAnnualView={snapshot.type === 'net' && index === 0}
          />
        ))}
        {snapshot.type === 'net' && snapshot.input.mode === 'employee' && (
          <Card isList>
            <LinkRow
              label="명세서와 맞춰 보기"
              caption="금액이 다르면 이유를 찾아 드려요"
              color="text"
              leading={<IconTile icon="receipt" tone="primary" />}
              onPress={() =>
                navigation.navigate('Payslip', {
                  snapshot,
                  breakdownKey: record ? undefined : route.key,
                })
              }
            />
          </Card>
        )}
        <ConditionsCard conditions={snapshot.conditions} />
        <AppText variant="caption" color="textSecondary" isCentered>
          {ESTIMATE_NOTICE}
        </AppText>
      </PageScrollView>
      <BreakdownActions snapshot={snapshot} saveLabel={record ? '새로 저장' : '저장'} />
    </>
  );
}
