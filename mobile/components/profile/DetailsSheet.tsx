import type { Profile } from '@bluehour/core/api/accounts';
import { LIMITS, PHONE_PATTERN } from '@bluehour/core/limits';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { FormField } from '@/components/ui/TextField';
import { useEditDetails } from '@/hooks/profile';

export function DetailsSheet({
  profile,
  onClose,
}: {
  profile: Profile;
  onClose(): void;
}): ReactNode {
  const save = useEditDetails();
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: profile.displayName, phone: profile.phone ?? '' },
  });
  const { isDirty } = useFormState({ control });
  const submit = handleSubmit(({ displayName, phone }) =>
    save.mutate({ displayName, phone: phone.trim() || null }),
  );

  return (
    <Sheet title="Your details" done={save.isSuccess} unsaved={isDirty} onClose={onClose}>
      <FormField
        control={control}
        name="displayName"
        label="Name"
        rules={{ validate: (name) => name.trim() !== '' || 'Enter a name' }}
        autoComplete="name"
        maxLength={LIMITS.displayNameLength}
      />
      <FormField
        control={control}
        name="phone"
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="tel"
        maxLength={40}
        onSubmitEditing={() => submit()}
        rules={{
          validate: (phone) =>
            phone.trim() === '' || PHONE_PATTERN.test(phone.trim()) || 'Enter a valid phone number',
        }}
      />
      <AppText variant="caption">
        Staff see your name on your orders and bookings, and your phone number on bookings only.
      </AppText>
      <FailureBanner error={save.error} />
      <Button label="Save" busy={save.isPending} onPress={submit} />
    </Sheet>
  );
}
