// Package support stores support tickets and mails them to the support address.
package support

import (
	"context"
	"fmt"
	"math"
	"strings"
	"time"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/paging"
	"pickbay/server/internal/service"
)

const maxTicketsPerHour = 10

// Service manages support tickets.
type Service struct {
	service.Dependencies
}

// NewService returns the support service, and registers its mail.
func NewService(dependencies service.Dependencies) *Service {
	s := &Service{Dependencies: dependencies}
	s.Outbox.RegisterKind(ticketMailKind, s.composeTicketMail)
	return s
}

// CreateTicket stores a ticket of the caller, and mails it to support once it is committed.
func (s *Service) CreateTicket(ctx context.Context, caller database.Caller, request api.NewSupportTicket) (api.SupportTicket, error) {
	return database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (api.SupportTicket, error) {
		recentCount, err := tx.AsSystem().CountTicketsSince(ctx, db.CountTicketsSinceParams{AccountID: caller.AccountID, Since: tx.Now.Add(-time.Hour)})
		if err != nil {
			return api.SupportTicket{}, fmt.Errorf("count recent tickets: %w", err)
		}
		if recentCount >= maxTicketsPerHour {
			return api.SupportTicket{}, apperror.New(apperror.KindRateLimited, "too_many_tickets", "an account may open %d tickets an hour", maxTicketsPerHour)
		}
		ticket, err := tx.AsSystem().InsertTicket(ctx, db.InsertTicketParams{
			ID:        database.NewID(),
			StoreID:   caller.StoreID,
			AccountID: caller.AccountID,
			Subject:   strings.Join(strings.Fields(request.Subject), " "), // One line, as it becomes a mail header.
			Message:   strings.TrimSpace(request.Message),
			CreatedAt: tx.Now,
		})
		if err != nil {
			return api.SupportTicket{}, fmt.Errorf("insert ticket: %w", err)
		}
		return presentTicket(ticket), s.Outbox.EnqueueMail(ctx, tx, ticketMailKind, ticket.ID)
	})
}

// ListOwnTickets returns one page of the caller's tickets, newest first.
func (s *Service) ListOwnTickets(ctx context.Context, caller database.Caller, params api.ListTicketsParams) (api.SupportTicketPage, error) {
	beforeNumber, err := paging.DecodeCursor[int64](params.Cursor, math.MaxInt64)
	if err != nil {
		return api.SupportTicketPage{}, err
	}
	limit := paging.GetLimit(params.Limit, paging.DefaultLimit)
	rows, err := s.Database.As(database.NewSystemCaller(caller.StoreID)).ListAccountTickets(ctx,
		db.ListAccountTicketsParams{AccountID: caller.AccountID, BeforeNumber: beforeNumber, RowLimit: limit + 1})
	if err != nil {
		return api.SupportTicketPage{}, fmt.Errorf("list tickets: %w", err)
	}
	rows, nextCursor, err := paging.SplitPage(rows, limit, func(ticket db.SupportTicket) int64 { return ticket.Number })
	page := api.SupportTicketPage{Items: []api.SupportTicket{}, NextCursor: nextCursor}
	for _, row := range rows {
		page.Items = append(page.Items, presentTicket(row))
	}
	return page, err
}

// ListAllTickets returns the open tickets of every store, oldest first, for an operator.
func (s *Service) ListAllTickets(ctx context.Context, includeClosed bool) ([]db.ListTicketsWithAuthorsRow, error) {
	rows, err := s.Database.AsSystem().ListTicketsWithAuthors(ctx, includeClosed)
	if err != nil {
		return nil, fmt.Errorf("list tickets: %w", err)
	}
	return rows, nil
}

// CloseTicket closes the ticket with number, for an operator. Closing it again changes nothing.
func (s *Service) CloseTicket(ctx context.Context, number int64) error {
	rowCount, err := s.Database.AsSystem().CloseTicket(ctx, number)
	if err != nil {
		return fmt.Errorf("close ticket %d: %w", number, err)
	}
	if rowCount == 0 {
		return apperror.NewNotFound("ticket", number)
	}
	return nil
}

func presentTicket(ticket db.SupportTicket) api.SupportTicket {
	return api.SupportTicket{
		ID:        ticket.ID,
		Number:    ticket.Number,
		AccountID: ticket.AccountID,
		Subject:   ticket.Subject,
		Message:   ticket.Message,
		State:     api.SupportTicketState(ticket.State),
		CreatedAt: ticket.CreatedAt,
	}
}
