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

func (h *Handlers) ListMarketplaceStores(ctx context.Context, request api.ListMarketplaceStoresRequestObject) (api.ListMarketplaceStoresResponseObject, error) {
	page, err := h.Stores.ListAcceptingStores(ctx, request.Params)
	return api.ListMarketplaceStores200JSONResponse(page), err
}

func (h *Handlers) UpdateStore(ctx context.Context, request api.UpdateStoreRequestObject) (api.UpdateStoreResponseObject, error) {
	store, err := h.Stores.UpdateStore(ctx, getCaller(ctx), *request.Body)
	return api.UpdateStore200JSONResponse(store), err
}

func (h *Handlers) GetHours(ctx context.Context, _ api.GetHoursRequestObject) (api.GetHoursResponseObject, error) {
	hours, err := h.Stores.GetHours(ctx, getCaller(ctx))
	return api.GetHours200JSONResponse(hours), err
}

func (h *Handlers) ReplaceHours(ctx context.Context, request api.ReplaceHoursRequestObject) (api.ReplaceHoursResponseObject, error) {
	hours, err := h.Stores.ReplaceHours(ctx, getCaller(ctx), *request.Body)
	return api.ReplaceHours200JSONResponse(hours), err
}
