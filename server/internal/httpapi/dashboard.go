package httpapi

import (
	"context"

	"pickbay/server/api"
)

func (h *Handlers) GetDashboard(ctx context.Context, _ api.GetDashboardRequestObject) (api.GetDashboardResponseObject, error) {
	dashboard, err := h.Dashboard.GetDashboard(ctx, getCaller(ctx))
	return api.GetDashboard200JSONResponse(dashboard), err
}
