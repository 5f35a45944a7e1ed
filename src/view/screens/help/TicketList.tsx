import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Card,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Sheet,
  Text,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
import type { SupportTicket } from '../../../shared/api/schema.generated';
import { useListTicketsInfiniteQuery } from '../../../shared/redux/supportApi';
import { QueryContent } from '../../elements/QueryContent';

function TicketStateBadge({ ticket: { state } }: { ticket: SupportTicket }) {
  const { t } = useTranslation();
  return (
    <Badge
      dot="static"
      tone={state === 'open' ? 'info' : 'neutral'}
      label={t(`help.tickets.states.${state}`)}
    />
  );
}

export function TicketList() {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { formatDate, formatTime } = useFormatters();
  // Closing a ticket sends no stream event.
  const query = useListTicketsInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [shownTicket, setShownTicket] = useState<SupportTicket>();
  const formatReference = ({ number, createdAt }: SupportTicket) =>
    t('help.tickets.reference', {
      number,
      date: formatDate(createdAt),
      time: formatTime(createdAt),
    });

  return (
    <QueryContent query={query} skeleton={['rows']}>
      {({ pages }) =>
        pages[0].items.length === 0 ? (
          <ListCard>
            <ListRow
              leading={<IconTile icon={MessageSquare} />}
              title={t('help.tickets.emptyTitle')}
              subtitle={t('help.tickets.emptyMessage')}
            />
          </ListCard>
        ) : (
          <>
            <ListCard>
              {pages
                .flatMap(page => page.items)
                .map(ticket => (
                  <ListRow
                    key={ticket.id}
                    title={ticket.subject}
                    subtitle={formatReference(ticket)}
                    trailing={<TicketStateBadge ticket={ticket} />}
                    onPress={() => setShownTicket(ticket)}
                  />
                ))}
            </ListCard>
            {query.hasNextPage && (
              <Button
                variant="secondary"
                label={t('help.tickets.showOlder')}
                isLoading={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
            {shownTicket && (
              <Sheet
                title={shownTicket.subject}
                subtitle={formatReference(shownTicket)}
                onClose={() => setShownTicket(undefined)}
              >
                <Card>
                  <Text selectable>{shownTicket.message}</Text>
                </Card>
                <Row wrap gap="sm">
                  <TicketStateBadge ticket={shownTicket} />
                  {shownTicket.state === 'open' && (
                    <Text
                      variant="caption"
                      color="textTertiary"
                      style={styles.hint}
                    >
                      {t('help.support.replyHint', { email })}
                    </Text>
                  )}
                </Row>
              </Sheet>
            )}
          </>
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({ hint: { maxWidth: '100%' } });
