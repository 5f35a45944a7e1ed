package support

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/internal/database"
	"pickbay/server/internal/mail"
	"pickbay/server/internal/outbox"
)

const ticketMailKind outbox.Kind = "support_ticket"

func (s *Service) composeTicketMail(ctx context.Context, ticketID uuid.UUID) (mail.Content, error) {
	row, err := s.Database.AsSystem().GetTicketWithAuthor(ctx, ticketID)
	if database.IsNoRows(err) {
		return mail.Content{}, outbox.ErrObsolete
	}
	if err != nil {
		return mail.Content{}, fmt.Errorf("read ticket %s: %w", ticketID, err)
	}
	ticket := row.SupportTicket
	return mail.Content{
		To:         s.Config.SupportEmail,
		ReplyTo:    row.Email,
		Subject:    fmt.Sprintf("[Ticket %d] %s", ticket.Number, ticket.Subject),
		Heading:    ticket.Subject,
		Paragraphs: []string{ticket.Message},
		Details: []mail.Detail{
			{Label: "From", Value: fmt.Sprintf("%s (%s), %s", row.DisplayName, row.Role, row.Email)},
			{Label: "Store", Value: row.StoreName},
			{Label: "Store ID", Value: ticket.StoreID.String()},
		},
		Footnote: fmt.Sprintf("Reply to this email to answer. When it is resolved, run: pickbay tickets close %d", ticket.Number),
	}, nil
}
