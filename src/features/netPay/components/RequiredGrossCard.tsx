import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { NetPayConditions } from '@/domain/netPay/netPayInput';
import type { RateSet } from '@/domain/rates/rateSet';
import { Card } from '@/shared/components/Card';
import { LinkRow } from '@/shared/components/LinkRow';
import { useShowToast } from '@/shared/components/Toast';
import { RequiredGrossSheet } from './RequiredGrossSheet';

type Props = Readonly<{ conditions: NetPayConditions | null; rateSet: RateSet }>;

export function RequiredGrossCard({ conditions, rateSet }: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const showToast = useShowToast();

  const openSheet = useLatestCallback(() => {
    Keyboard.dismiss();
    if (conditions) setIsSheetOpen(true);
    else showToast('먼저 위에 입력한 조건을 확인해 주세요');
  });

  return (
    <Card isList>
      <LinkRow label="실수령액으로 세전 금액 찾기" onPress={openSheet} />
      {isSheetOpen && conditions && (
        <RequiredGrossSheet
          conditions={conditions}
          rateSet={rateSet}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
