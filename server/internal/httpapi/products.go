package httpapi

import (
	"bytes"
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

func (h *Handlers) ListProductChanges(ctx context.Context, request api.ListProductChangesRequestObject) (api.ListProductChangesResponseObject, error) {
	page, err := h.Products.ListChanges(ctx, getCaller(ctx), request.Params)
	return api.ListProductChanges200JSONResponse(page), err
}

func (h *Handlers) UpdateProduct(ctx context.Context, request api.UpdateProductRequestObject) (api.UpdateProductResponseObject, error) {
	product, err := h.Products.UpdateProduct(ctx, getCaller(ctx), request.ID, *request.Body)
	return api.UpdateProduct200JSONResponse(product), err
}

func (h *Handlers) DeleteProduct(ctx context.Context, request api.DeleteProductRequestObject) (api.DeleteProductResponseObject, error) {
	return api.DeleteProduct204Response{}, h.Products.DeleteProduct(ctx, getCaller(ctx), request.ID)
}

func (h *Handlers) SetProductAvailability(ctx context.Context, request api.SetProductAvailabilityRequestObject) (api.SetProductAvailabilityResponseObject, error) {
	result, err := h.Products.SetAvailability(ctx, getCaller(ctx), *request.Body)
	return api.SetProductAvailability200JSONResponse(result), err
}

func (h *Handlers) SetProductPhoto(ctx context.Context, request api.SetProductPhotoRequestObject) (api.SetProductPhotoResponseObject, error) {
	product, err := h.Products.SetPhoto(ctx, getCaller(ctx), request.ID, request.Body)
	return api.SetProductPhoto200JSONResponse(product), err
}

func (h *Handlers) RemoveProductPhoto(ctx context.Context, request api.RemoveProductPhotoRequestObject) (api.RemoveProductPhotoResponseObject, error) {
	product, err := h.Products.RemovePhoto(ctx, getCaller(ctx), request.ID)
	return api.RemoveProductPhoto200JSONResponse(product), err
}

func (h *Handlers) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	content, err := h.Products.GetPhoto(ctx, request.ID, request.Params.Size)
	return api.GetPhoto200ImageJpegResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       api.GetPhoto200ResponseHeaders{CacheControl: "public, max-age=31536000, immutable"},
	}, err
}
