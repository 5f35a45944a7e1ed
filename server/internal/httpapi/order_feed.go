package httpapi

import (
	"context"

	"pickbay/server/api"
)

func (h *Handlers) ListOrderFeed(ctx context.Context, request api.ListOrderFeedRequestObject) (api.ListOrderFeedResponseObject, error) {
	page, err := h.OrderFeed.ListChanges(ctx, request.Params)
	return api.ListOrderFeed200JSONResponse(page), err
}
