package httpapi

import (
	"context"

	"pickbay/server/api"
)

func (h *Handlers) ListTeamMembers(ctx context.Context, _ api.ListTeamMembersRequestObject) (api.ListTeamMembersResponseObject, error) {
	page, err := h.Team.ListMembers(ctx, getCaller(ctx))
	return api.ListTeamMembers200JSONResponse(page), err
}
