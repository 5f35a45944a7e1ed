package httpapi

import (
	"context"

	"pickbay/server/api"
)

func (h *Handlers) Login(ctx context.Context, request api.LoginRequestObject) (api.LoginResponseObject, error) {
	session, err := h.Auth.Login(ctx, *request.Body, getClientIP(ctx))
	return api.Login200JSONResponse(session), err
}

func (h *Handlers) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := h.Auth.RefreshSession(ctx, request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(session), err
}

func (h *Handlers) Logout(ctx context.Context, request api.LogoutRequestObject) (api.LogoutResponseObject, error) {
	return api.Logout204Response{}, h.Auth.Logout(ctx, request.Body.RefreshToken)
}

func (h *Handlers) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := h.Auth.GetAccount(ctx, getCaller(ctx).SessionID)
	return api.GetAccount200JSONResponse(account), err
}

func (h *Handlers) UpdateAccount(ctx context.Context, request api.UpdateAccountRequestObject) (api.UpdateAccountResponseObject, error) {
	account, err := h.Auth.SetPushToken(ctx, getCaller(ctx).SessionID, request.Body.PushToken)
	return api.UpdateAccount200JSONResponse(account), err
}
