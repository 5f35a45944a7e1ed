package httpapi

import (
	"context"

	"pickbay/server/api"
)

func (h *Handlers) GetAutomation(ctx context.Context, _ api.GetAutomationRequestObject) (api.GetAutomationResponseObject, error) {
	automation, err := h.Orders.GetAutomation(ctx, getCaller(ctx))
	return api.GetAutomation200JSONResponse(automation), err
}

func (h *Handlers) UpdateAutomation(ctx context.Context, request api.UpdateAutomationRequestObject) (api.UpdateAutomationResponseObject, error) {
	automation, err := h.Orders.UpdateAutomation(ctx, getCaller(ctx), *request.Body)
	return api.UpdateAutomation200JSONResponse(automation), err
}
