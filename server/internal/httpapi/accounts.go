package httpapi

import (
	"context"
	"net/netip"

	"github.com/gin-gonic/gin"

	"pickbay/server/api"
)

func (h *Handlers) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, h.Auth.RequestPasswordReset(ctx, request.Body.Email, getClientIP(ctx))
}

func (h *Handlers) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, h.Auth.ChangePassword(ctx, getCaller(ctx), *request.Body)
}

func (h *Handlers) InspectAccountLink(ctx context.Context, request api.InspectAccountLinkRequestObject) (api.InspectAccountLinkResponseObject, error) {
	link, err := h.Auth.InspectLink(ctx, request.Body.Token)
	return api.InspectAccountLink200JSONResponse(link), err
}

func (h *Handlers) RedeemAccountLink(ctx context.Context, request api.RedeemAccountLinkRequestObject) (api.RedeemAccountLinkResponseObject, error) {
	return api.RedeemAccountLink204Response{}, h.Auth.RedeemLink(ctx, *request.Body)
}

// getClientIP returns the client's address, read from X-Forwarded-For only behind TRUSTED_PROXIES.
// Clients whose address cannot be parsed share the zero value, and so one rate limit.
func getClientIP(ctx context.Context) netip.Addr {
	address, _ := netip.ParseAddr(ctx.Value(gin.ContextKey).(*gin.Context).ClientIP())
	return address
}
