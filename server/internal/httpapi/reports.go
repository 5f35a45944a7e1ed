package httpapi

import (
	"context"

	"pickbay/server/api"
)

func (h *Handlers) GetReport(ctx context.Context, request api.GetReportRequestObject) (api.GetReportResponseObject, error) {
	report, err := h.Reports.GetReport(ctx, getCaller(ctx), request.Params.From.Time, request.Params.To.Time)
	return api.GetReport200JSONResponse(report), err
}

func (h *Handlers) GetProductReport(ctx context.Context, request api.GetProductReportRequestObject) (api.GetProductReportResponseObject, error) {
	report, err := h.Reports.GetProductReport(ctx, getCaller(ctx), request.Params.From.Time, request.Params.To.Time)
	return api.GetProductReport200JSONResponse(report), err
}
