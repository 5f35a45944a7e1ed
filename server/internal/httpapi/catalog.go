package httpapi

import (
	"bytes"
	"context"

	"pickbay/server/api"
)

func (h *Handlers) CreateImport(ctx context.Context, request api.CreateImportRequestObject) (api.CreateImportResponseObject, error) {
	preview, err := h.Catalog.CreateImport(ctx, getCaller(ctx), request.Body)
	return api.CreateImport201JSONResponse(preview), err
}

func (h *Handlers) SetImportOptions(ctx context.Context, request api.SetImportOptionsRequestObject) (api.SetImportOptionsResponseObject, error) {
	preview, err := h.Catalog.SetOptions(ctx, getCaller(ctx), request.ID, *request.Body)
	return api.SetImportOptions200JSONResponse(preview), err
}

func (h *Handlers) ListImportRows(ctx context.Context, request api.ListImportRowsRequestObject) (api.ListImportRowsResponseObject, error) {
	page, err := h.Catalog.ListRows(ctx, getCaller(ctx), request.ID, request.Params)
	return api.ListImportRows200JSONResponse(page), err
}

func (h *Handlers) ConfirmImport(ctx context.Context, request api.ConfirmImportRequestObject) (api.ConfirmImportResponseObject, error) {
	result, err := h.Catalog.ConfirmImport(ctx, getCaller(ctx), request.ID, *request.Body)
	return api.ConfirmImport200JSONResponse(result), err
}

func (h *Handlers) GetImportProgress(ctx context.Context, request api.GetImportProgressRequestObject) (api.GetImportProgressResponseObject, error) {
	progress, err := h.Catalog.GetProgress(ctx, getCaller(ctx), request.ID)
	return api.GetImportProgress200JSONResponse(progress), err
}

func (h *Handlers) ExportProducts(ctx context.Context, _ api.ExportProductsRequestObject) (api.ExportProductsResponseObject, error) {
	file, err := h.Catalog.ExportProducts(ctx, getCaller(ctx))
	return api.ExportProducts200TextCsvCharsetUTF8Response{Body: bytes.NewReader(file), ContentLength: int64(len(file))}, err
}
