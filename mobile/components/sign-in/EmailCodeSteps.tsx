import { EMAIL_PATTERN, LIMITS } from '@bluehour/core/limits';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { FormField, TextField } from '@/components/ui/TextField';
import type { EmailCodeCalls } from '@/hooks/sign-in';

interface EmailCodeStepsProps {
  calls: EmailCodeCalls;
  finishLabel: string;
  emailLabel?: string;
  suggestedEmail?: string;
  /** Shown under the first step. */
  children?: ReactNode;
}

/** Asks for an address, then for the code that was mailed to it. */
export function EmailCodeSteps({
  calls,
  finishLabel,
  emailLabel = 'Email',
  suggestedEmail = '',
  children,
}: EmailCodeStepsProps): ReactNode {
  const { control, handleSubmit } = useForm({ defaultValues: { email: suggestedEmail } });
  const [sent, setSent] = useState<{ email: string; challengeId: string; again: boolean }>();
  const request = useMutation({
    mutationFn: (email: string) => calls.request(email),
    onSuccess: ({ challengeId }, email) =>
      setSent((before) => ({ email, challengeId, again: before !== undefined })),
  });

  if (!sent) {
    const submit = handleSubmit(({ email }) => request.isPending || request.mutate(email.trim()));
    return (
      <Column gap={12}>
        <FormField
          control={control}
          name="email"
          label={emailLabel}
          error={request.error?.message}
          rules={{
            validate: (email) => EMAIL_PATTERN.test(email.trim()) || 'Enter a valid email address',
          }}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={LIMITS.emailLength}
          enterKeyHint="send"
          onSubmitEditing={() => submit()}
        />
        <Button label="Email me a code" busy={request.isPending} onPress={submit} />
        {children}
      </Column>
    );
  }

  return (
    <Column gap={12}>
      <AppText centered aria-live="polite">
        We sent {sent.again ? 'a new' : 'a'} code to{' '}
        <AppText variant="strong">{sent.email}</AppText>
      </AppText>
      <CodeStep
        key={sent.challengeId}
        finishLabel={finishLabel}
        verify={(code) => calls.verify({ challengeId: sent.challengeId, code })}
      />
      <FailureBanner error={request.error} />
      <Row>
        <Button
          label="Change email"
          variant="link"
          compact
          fill
          onPress={() => setSent(undefined)}
        />
        <Button
          label="Send a new code"
          variant="link"
          compact
          fill
          busy={request.isPending}
          onPress={() => request.mutate(sent.email)}
        />
      </Row>
    </Column>
  );
}

function CodeStep({
  finishLabel,
  verify,
}: {
  finishLabel: string;
  verify(code: string): Promise<unknown>;
}): ReactNode {
  const [code, setCode] = useState('');
  const check = useMutation({ mutationFn: verify });

  // The last digit sends it. A pasted code may come with spaces.
  function type(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, LIMITS.signInCodeDigits);
    if (check.isPending || digits === code) return;
    setCode(digits);
    if (digits.length === LIMITS.signInCodeDigits) check.mutate(digits);
    else check.reset();
  }

  return (
    <>
      <TextField
        label="Six-digit code"
        code
        value={code}
        onChangeText={type}
        error={check.error?.message}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button
        label={finishLabel}
        busy={check.isPending || check.isSuccess}
        disabled={code.length < LIMITS.signInCodeDigits}
        onPress={() => check.mutate(code)}
      />
    </>
  );
}
