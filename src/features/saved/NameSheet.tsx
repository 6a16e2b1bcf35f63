import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { FieldError } from '@/shared/components/fields/FieldError';
import { InputBox } from '@/shared/components/fields/InputBox';
import { IconButton } from '@/shared/components/IconButton';
import { SheetActions } from '@/shared/components/SheetActions';
import { useShowToast } from '@/shared/components/Toast';
import { playSuccessHaptic } from '@/shared/platform/haptics';
import { useSubmission } from '@/shared/state/useSubmission';
import { sizes, spacing } from '@/shared/theme/tokens';
import { MAX_NAME_LENGTH, parseRecordName } from './parseRecordName';
import { MAX_SAVED_RECORDS } from './savedCalc';
import { RecordLimitError } from './savedListStore';

type Props = Readonly<{
  title: string;
  initialName: string;
  successMessage: string;
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}>;

/** Asks for a record's name. It stays open, with the typed name, when `onSubmit` rejects. */
export function NameSheet({
  title,
  initialName,
  successMessage,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const inputRef = useRef<TextInput>(null);
  // The text is never trimmed or cut while it is typed, since that would break Hangul composition.
  const [text, setText] = useState(initialName);
  const { isPending, errorMessage, submitTask } = useSubmission(describeWriteError);
  const showToast = useShowToast();
  const { name, characterCount, isValid } = parseRecordName(text);
  const isTooLong = characterCount > MAX_NAME_LENGTH;

  function submitName(): void {
    if (!isValid) return;
    void submitTask(async () => {
      await onSubmit(name);
      onClose();
      playSuccessHaptic();
      showToast(successMessage);
    });
  }

  function clearText(): void {
    setText('');
    inputRef.current?.focus();
  }

  return (
    <BottomSheet
      title={title}
      isBusy={isPending}
      onClose={onClose}
      onShow={() => inputRef.current?.focus()}
    >
      <View style={styles.field}>
        <InputBox
          ref={inputRef}
          aria-label="이름"
          placeholder="이름을 넣어 주세요"
          returnKeyType="done"
          submitBehavior="submit"
          selectTextOnFocus
          value={text}
          hasError={isTooLong}
          onChangeText={setText}
          onSubmitEditing={submitName}
          trailing={
            text !== '' && (
              <IconButton
                icon="close-circle"
                size={20}
                color="placeholder"
                label="이름 지우기"
                onPress={clearText}
              />
            )
          }
          boxStyle={styles.input}
        />
        <AppText
          variant="caption"
          color={isTooLong ? 'danger' : 'textSecondary'}
          style={styles.counter}
        >{`${characterCount} / ${MAX_NAME_LENGTH}`}</AppText>
        <FieldError
          message={isTooLong ? `이름은 ${MAX_NAME_LENGTH}자까지 넣을 수 있어요` : errorMessage}
        />
      </View>
      <SheetActions
        confirmLabel="저장"
        isDisabled={!isValid}
        isBusy={isPending}
        onConfirm={submitName}
        onCancel={onClose}
      />
    </BottomSheet>
  );
}

function describeWriteError(error: unknown): string {
  return error instanceof RecordLimitError
    ? `${MAX_SAVED_RECORDS}개까지 저장할 수 있어요. 저장 탭에서 안 쓰는 계산을 지워 주세요`
    : '저장하지 못했어요. 휴대폰의 저장 공간을 확인하고 다시 눌러 주세요';
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: { minHeight: sizes.button },
  counter: { textAlign: 'right' },
});
