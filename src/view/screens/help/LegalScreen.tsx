import { useTranslation } from 'react-i18next';
import { Card, Column, SummaryCard, Text } from '../../../design-system';
import type { ScreenProps } from '../../../shared/routes';
import { Screen } from '../../elements/Screen';
import { ScrollContent } from '../../elements/ScrollContent';

/** Shows the terms or the privacy policy, which need no account and no connection. */
export function LegalScreen({
  navigation,
  route: { name },
}: ScreenProps<'Terms' | 'Privacy'>) {
  const { t } = useTranslation();
  const sections = Object.values(
    t(`legal.${name}.sections`, { returnObjects: true }),
  );
  return (
    <Screen title={t(`help.links.${name}.title`)} onBack={navigation.goBack}>
      <ScrollContent>
        <SummaryCard>
          <Column gap="xs">
            <Text variant="overline" color="accent">
              {t('legal.inShort')}
            </Text>
            <Text variant="title" color="onSummary">
              {t(`legal.${name}.summary`)}
            </Text>
          </Column>
        </SummaryCard>
        <Card>
          <Column gap="xl">
            {sections.map(({ heading, body }) => (
              <Column key={heading} gap="xs">
                <Text role="heading" variant="rowTitle">
                  {heading}
                </Text>
                <Text selectable color="textSecondary">
                  {body}
                </Text>
              </Column>
            ))}
          </Column>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
