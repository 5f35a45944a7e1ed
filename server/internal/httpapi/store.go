package httpapi

import (
	"context"

	"pickbay/server/api"
)

func (h *Handlers) GetStore(ctx context.Context, _ api.GetStoreRequestObject) (api.GetStoreResponseObject, error) {
	store, err := h.Stores.GetStore(ctx, getCaller(ctx))
	return api.GetStore200JSONResponse(store), err
}

func (h *Handlers) CreateStore(ctx context.Context, request api.CreateStoreRequestObject) (api.CreateStoreResponseObject, error) {
	store, err := h.Stores.CreateStore(ctx, getCaller(ctx), *request.Body)
	return api.CreateStore201JSONResponse(store), err
}

func (h *Handlers) GetMarketplaceStore(ctx context.Context, request api.GetMarketplaceStoreRequestObject) (api.GetMarketplaceStoreResponseObject, error) {
	store, err := h.Stores.GetStore(ctx, getMarketplaceCaller(ctx, request.ID))
	return api.GetMarketplaceStore200JSONResponse(store), err
}
