import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  Sheet,
  Text,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { SupportTicket } from '../../../shared/api/schema.generated';
import { useListTicketsInfiniteQuery } from '../../../shared/redux/supportApi';
import { QueryContent } from '../../elements/QueryContent';

export function TicketList() {
  const { t } = useTranslation();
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
          <EmptyState
            icon={MessageSquare}
            title={t('help.tickets.emptyTitle')}
            message={t('help.tickets.emptyMessage')}
          />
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
                    trailing={
                      <Badge
                        dot="static"
                        tone={ticket.state === 'open' ? 'info' : 'neutral'}
                        label={t(`help.tickets.states.${ticket.state}`)}
                      />
                    }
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
                <Text selectable>{shownTicket.message}</Text>
              </Sheet>
            )}
          </>
        )
      }
    </QueryContent>
  );
}
