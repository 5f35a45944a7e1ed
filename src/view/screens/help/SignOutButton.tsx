import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmationSheet } from '../../../design-system';
import { useRunAction } from '../../../hooks/useRunAction';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { signOut } from '../../../shared/redux/sessionThunks';

export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const [step, setStep] = useState<'idle' | 'confirming' | 'signingOut'>(
    'idle',
  );

  async function confirmSignOut(): Promise<void> {
    setStep('signingOut');
    await runAction(() => dispatch(signOut()));
    setStep('idle');
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('common.signOut')}
        onPress={() => setStep('confirming')}
      />
      {step !== 'idle' && (
        <ConfirmationSheet
          title={t('help.signOut.title')}
          message={t('help.signOut.message')}
          confirmLabel={t('common.signOut')}
          cancelLabel={t('help.signOut.cancel')}
          isLoading={step === 'signingOut'}
          onConfirm={confirmSignOut}
          onClose={() => setStep('idle')}
        />
      )}
    </>
  );
}
