import { LIMITS } from '@bluehour/core/limits';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { FormField } from '@/components/ui/TextField';

interface ReasonSheetProps {
  title: string;
  explanation: string;
  presets: string[];
  optional?: boolean;
  confirmLabel: string;
  progress: { isPending: boolean; isSuccess: boolean; error: Error | null };
  onConfirm(reason: string): void;
  onClose(): void;
  children?: ReactNode;
}

/** Asks staff why, with the usual reasons one tap away. The guest reads the answer. */
export function ReasonSheet({
  title,
  explanation,
  presets,
  optional,
  confirmLabel,
  progress,
  onConfirm,
  onClose,
  children,
}: ReasonSheetProps): ReactNode {
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { reason: '' } });
  const reason = useWatch({ control, name: 'reason' });

  return (
    <Sheet
      title={title}
      done={progress.isSuccess}
      unsaved={reason !== '' && !presets.includes(reason)}
      onClose={onClose}
    >
      <AppText>{explanation}</AppText>
      {children}
      <Row wrap role="radiogroup" aria-label="Usual reasons">
        {presets.map((preset) => (
          <Choice
            key={preset}
            label={preset}
            chosen={preset === reason}
            onPress={() => setValue('reason', preset, { shouldValidate: true })}
          />
        ))}
      </Row>
      <FormField
        control={control}
        name="reason"
        label={optional ? 'Reason for the guest (optional)' : 'Reason for the guest'}
        maxLength={LIMITS.reasonLength}
        rules={{ validate: (text) => optional || text.trim() !== '' || 'Pick or type a reason' }}
      />
      <FailureBanner error={progress.error} />
      <Button
        label={confirmLabel}
        variant="danger"
        busy={progress.isPending || progress.isSuccess}
        onPress={handleSubmit((values) => onConfirm(values.reason))}
      />
    </Sheet>
  );
}
