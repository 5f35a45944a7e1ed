import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { DiscardChangesGuard } from './DiscardChangesGuard';

/** Leaves the screen once its form is saved, and until then asks before changes are discarded. */
export function FormExitGuard<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}) {
  const navigation = useNavigation();
  const { isDirty, isSubmitSuccessful } = useFormState({ control });
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);
  return <DiscardChangesGuard hasChanges={isDirty && !isSubmitSuccessful} />;
}
