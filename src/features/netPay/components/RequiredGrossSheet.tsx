import { useRef, useState, type ReactElement, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { MAX_AMOUNT } from '@/domain/limits';
import { findRequiredGross, GROSS_INCREMENT } from '@/domain/netPay/findRequiredGross';
import type { NetPayConditions } from '@/domain/netPay/netPayInput';
import type { RateSet } from '@/domain/rates/rateSet';
import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { InsetPanel } from '@/shared/components/Card';
import { LargeAmountField } from '@/shared/components/fields/LargeAmountField';
import { SheetActions } from '@/shared/components/SheetActions';
import { ValueRow } from '@/shared/components/ValueRow';
import { WrappingRow } from '@/shared/components/WrappingRow';
import { toAmountText } from '@/shared/form/amountText';
import { bindForm } from '@/shared/form/bindForm';
import { createFormReader } from '@/shared/form/createFormReader';
import { createFormStore } from '@/shared/form/createFormStore';
import { positiveAmountFieldSchema } from '@/shared/form/fieldSchemas';
import { formatKoreanWon, formatWon } from '@/shared/format/numberFormat';
import { useNetPayForm } from '../netPayForm';
import { isLikelyInTenThousands, UnitSuggestionChip } from './UnitSuggestionChip';

const EMPTY_FIGURE = '–';

type Props = Readonly<{ conditions: NetPayConditions; rateSet: RateSet; onClose: () => void }>;

export function RequiredGrossSheet(props: Props): ReactElement {
  const inputRef = useRef<TextInput>(null);
  return (
    <BottomSheet
      title="한 달에 얼마를 받고 싶나요?"
      onClose={props.onClose}
      onShow={() => inputRef.current?.focus()}
    >
      <RequiredGrossForm {...props} inputRef={inputRef} />
    </BottomSheet>
  );
}

function RequiredGrossForm({
  conditions,
  rateSet,
  onClose,
  inputRef,
}: Props & Readonly<{ inputRef: RefObject<TextInput | null> }>): ReactElement {
  const period = useNetPayForm(({ values }) => values.period);
  const setNetPayValues = useNetPayForm(({ setValues }) => setValues);
  const [formStore] = useState(() => createFormStore({ targetNetPay: '' }));
  const formState = useStore(formStore);

  const reader = createFormReader(formState.values);
  const targetNetPay = reader.readField('targetNetPay', positiveAmountFieldSchema);
  const result =
    targetNetPay === undefined
      ? undefined
      : findRequiredGross({ ...conditions, targetNetPay }, rateSet);
  if (result === null) {
    reader.addError(
      'targetNetPay',
      `세전 금액이 ${formatKoreanWon(MAX_AMOUNT)}을 넘어요. 더 적게 넣어 주세요`,
    );
  }
  const targetField = bindForm(formState, reader.errors).bindText('targetNetPay');

  const fillForm = useLatestCallback(() => {
    if (!result) return;
    const shouldKeepAnnualPeriod = period === 'annual' && result.annualGross <= MAX_AMOUNT;
    setNetPayValues(
      shouldKeepAnnualPeriod
        ? { gross: toAmountText(result.annualGross) }
        : { period: 'monthly', gross: toAmountText(result.monthlyGross) },
    );
    onClose();
  });

  return (
    <>
      <LargeAmountField
        label="원하는 월 실수령액"
        readback={targetNetPay === undefined ? '원하는 월 실수령액' : formatKoreanWon(targetNetPay)}
        inputRef={inputRef}
        {...targetField}
      />
      {targetNetPay !== undefined && isLikelyInTenThousands(targetNetPay) && (
        <WrappingRow>
          <UnitSuggestionChip
            amount={targetNetPay}
            onAccept={(amount) => targetField.onChange(toAmountText(amount))}
          />
        </WrappingRow>
      )}
      <InsetPanel>
        <ValueRow
          label="한 달 세전"
          isResult
          value={result ? formatWon(result.monthlyGross) : EMPTY_FIGURE}
        />
        <ValueRow
          label="1년 세전"
          caption={conditions.includesSeverance ? '퇴직금 포함' : undefined}
          value={result ? formatWon(result.annualGross) : EMPTY_FIGURE}
        />
        <ValueRow
          label="이때 월 실수령액"
          value={result ? formatWon(result.netPay) : EMPTY_FIGURE}
        />
        <AppText
          variant="caption"
          color="textSecondary"
        >{`지금 넣은 조건으로, ${formatWon(GROSS_INCREMENT)} 단위로 찾아요.`}</AppText>
      </InsetPanel>
      <SheetActions
        confirmLabel="이 금액 넣기"
        isDisabled={!result}
        onConfirm={fillForm}
        onCancel={onClose}
      />
    </>
  );
}
