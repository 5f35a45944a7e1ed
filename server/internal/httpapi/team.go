package httpapi

import (
	"context"

	"pickbay/server/api"
)

func (h *Handlers) ListTeamMembers(ctx context.Context, _ api.ListTeamMembersRequestObject) (api.ListTeamMembersResponseObject, error) {
	page, err := h.Team.ListMembers(ctx, getCaller(ctx))
	return api.ListTeamMembers200JSONResponse(page), err
}

func (h *Handlers) CreateTeamMember(ctx context.Context, request api.CreateTeamMemberRequestObject) (api.CreateTeamMemberResponseObject, error) {
	member, err := h.Team.CreateMember(ctx, getCaller(ctx), *request.Body)
	return api.CreateTeamMember201JSONResponse(member), err
}

func (h *Handlers) UpdateTeamMember(ctx context.Context, request api.UpdateTeamMemberRequestObject) (api.UpdateTeamMemberResponseObject, error) {
	member, err := h.Team.UpdateMember(ctx, getCaller(ctx), request.ID, *request.Body)
	return api.UpdateTeamMember200JSONResponse(member), err
}

func (h *Handlers) RemoveTeamMember(ctx context.Context, request api.RemoveTeamMemberRequestObject) (api.RemoveTeamMemberResponseObject, error) {
	return api.RemoveTeamMember204Response{}, h.Team.RemoveMember(ctx, getCaller(ctx), request.ID)
}

func (h *Handlers) ResendTeamInvite(ctx context.Context, request api.ResendTeamInviteRequestObject) (api.ResendTeamInviteResponseObject, error) {
	return api.ResendTeamInvite204Response{}, h.Team.ResendInvite(ctx, getCaller(ctx), request.ID)
}

func (h *Handlers) ListTeamMemberOrders(ctx context.Context, request api.ListTeamMemberOrdersRequestObject) (api.ListTeamMemberOrdersResponseObject, error) {
	page, err := h.Team.ListMemberOrders(ctx, getCaller(ctx), request.ID)
	return api.ListTeamMemberOrders200JSONResponse(page), err
}
