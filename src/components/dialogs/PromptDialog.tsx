import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNotices } from '../../features/notices/context';
import { space } from '../../theme/tokens';
import { Text, TextField } from '../kit';
import type { Prompt } from './context';
import { DialogButtons, DialogFrame, type Closable } from './DialogFrame';

export function PromptDialog(props: Prompt & Closable) {
  return (
    <DialogFrame {...props} closesOutside={false}>
      <PromptForm {...props} />
    </DialogFrame>
  );
}

function PromptForm({ label, initialText = '', submitLabel, input, onSubmit, isOpen, onClose }: Prompt & Closable) {
  const notices = useNotices();
  const [text, setText] = useState(initialText);
  const [problem, setProblem] = useState<string | null>(null);
  const [isBusy, setBusy] = useState(false);
  const attempt = useRef<AbortController>(null);

  useEffect(() => () => attempt.current?.abort(), [isOpen]);

  function submit() {
    if (isBusy || !isOpen) return;
    attempt.current = new AbortController();
    setBusy(true);
    setProblem(null);
    const answered = onSubmit(text, attempt.current.signal).then((refusal) =>
      refusal === null ? onClose() : setProblem(refusal),
    );
    notices.watch(answered.finally(() => setBusy(false)));
  }

  return (
    <>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <TextField
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        {...input}
        label={label}
        value={text}
        isInvalid={problem !== null}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      {problem !== null && (
        <Text role="alert" aria-live="polite" variant="note" color="danger">
          {problem}
        </Text>
      )}
      <DialogButtons label={submitLabel} busy={isBusy} onPress={submit} onCancel={onClose} />
    </>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: space.sm } });
