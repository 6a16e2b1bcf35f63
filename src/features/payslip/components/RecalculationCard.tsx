import type { ReactElement } from 'react';
import type { NetPaySnapshot } from '@/features/netPay/netPaySnapshot';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { ValueRow } from '@/shared/components/ValueRow';
import { WrappingRow } from '@/shared/components/WrappingRow';
import { formatWon } from '@/shared/format/numberFormat';

type Props = Readonly<{
  original: NetPaySnapshot;
  recalculated: NetPaySnapshot;
  onOpen: () => void;
  onRevert: () => void;
}>;

export function RecalculationCard({
  original,
  recalculated,
  onOpen,
  onRevert,
}: Props): ReactElement {
  return (
    <Card>
      <AppText role="heading" variant="heading">
        조건을 바꿔 다시 계산했어요
      </AppText>
      <ValueRow label="처음 실수령액" value={formatWon(original.summary.amount)} />
      <ValueRow label="바뀐 실수령액" value={formatWon(recalculated.summary.amount)} isResult />
      <WrappingRow>
        <Chip label="바뀐 계산 내역 보기" onPress={onOpen} />
        <Chip label="처음 조건으로" variant="onCard" onPress={onRevert} />
      </WrappingRow>
    </Card>
  );
}
