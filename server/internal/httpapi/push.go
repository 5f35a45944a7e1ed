package httpapi

import (
	"context"

	"pickbay/server/api"
)

func (h *Handlers) GetPushBacklog(ctx context.Context, request api.GetPushBacklogRequestObject) (api.GetPushBacklogResponseObject, error) {
	backlog, err := h.PushSender.GetBacklog(ctx, getCaller(ctx), request.Params.AfterRevision)
	backlog.ServerTime = new(h.Clock.Now().UTC())
	return api.GetPushBacklog200JSONResponse(backlog), err
}
