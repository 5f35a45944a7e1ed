import Send from 'lucide-react-native/icons/send';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Card, Column, SectionHeader, useToast } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import type { NewSupportTicket } from '../../../shared/api/schema.generated';
import { useCreateTicketMutation } from '../../../shared/redux/supportApi';
import type { ScreenProps } from '../../../shared/routes';
import { showFormErrors } from '../../../shared/utils/formErrors';
import { ActionButton } from '../../elements/ActionButton';
import { DiscardChangesGuard } from '../../elements/DiscardChangesGuard';
import { FormErrorBanner } from '../../elements/FormErrorBanner';
import { FormTextField } from '../../elements/FormTextField';
import { Screen } from '../../elements/Screen';
import { FormContent } from '../../elements/ScrollContent';
import { TicketList } from './TicketList';

export function SupportScreen({ navigation }: ScreenProps<'Support'>) {
  const { t } = useTranslation();
  const { email } = useAccount();
  const showToast = useToast();
  const [createTicket] = useCreateTicketMutation();
  const form = useForm<NewSupportTicket>({
    defaultValues: { subject: '', message: '' },
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async values => {
    const { data: ticket, error } = await createTicket(values);
    if (!ticket) {
      showFormErrors(form, error);
      return;
    }
    Keyboard.dismiss();
    form.reset();
    showToast(t('help.support.sent', { number: ticket.number }));
  });

  return (
    <Screen
      title={t('help.links.Support.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <FormErrorBanner message={errors.root?.message} />
          <ActionButton
            size="lg"
            icon={Send}
            label={t('help.support.send')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormContent>
        <Card>
          <Column gap="md">
            <FormTextField
              control={form.control}
              name="subject"
              label={t('help.support.subject')}
              placeholder={t('help.support.subjectPlaceholder')}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('message')}
            />
            <FormTextField
              control={form.control}
              name="message"
              label={t('help.support.message')}
              placeholder={t('help.support.messagePlaceholder')}
              hint={t('help.support.replyHint', { email })}
              multiline
            />
          </Column>
        </Card>
        <SectionHeader title={t('help.tickets.title')} />
        <TicketList />
      </FormContent>
      <DiscardChangesGuard hasChanges={isDirty} />
    </Screen>
  );
}
