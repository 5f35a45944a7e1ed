package httpapi

import (
	"context"

	"pickbay/server/api"
)

func (h *Handlers) ListTickets(ctx context.Context, request api.ListTicketsRequestObject) (api.ListTicketsResponseObject, error) {
	page, err := h.Support.ListOwnTickets(ctx, getCaller(ctx), request.Params)
	return api.ListTickets200JSONResponse(page), err
}

func (h *Handlers) CreateTicket(ctx context.Context, request api.CreateTicketRequestObject) (api.CreateTicketResponseObject, error) {
	ticket, err := h.Support.CreateTicket(ctx, getCaller(ctx), *request.Body)
	return api.CreateTicket201JSONResponse(ticket), err
}
