package httpapi

import (
	"context"

	"pickbay/server/api"
)

func (h *Handlers) CreateProduct(ctx context.Context, request api.CreateProductRequestObject) (api.CreateProductResponseObject, error) {
	product, err := h.Products.CreateProduct(ctx, getCaller(ctx), *request.Body)
	return api.CreateProduct201JSONResponse(product), err
}

func (h *Handlers) GetProduct(ctx context.Context, request api.GetProductRequestObject) (api.GetProductResponseObject, error) {
	product, err := h.Products.GetProduct(ctx, getCaller(ctx), request.ID)
	return api.GetProduct200JSONResponse(product), err
}

func (h *Handlers) ListMarketplaceProducts(ctx context.Context, request api.ListMarketplaceProductsRequestObject) (api.ListMarketplaceProductsResponseObject, error) {
	page, err := h.Products.ListCatalog(ctx, getMarketplaceCaller(ctx, request.ID), request.Params)
	return api.ListMarketplaceProducts200JSONResponse(page), err
}
