package httpapi

import (
	"context"
	"crypto/subtle"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
)

const callerKey = "caller"

// authorizeCaller identifies the caller, and refuses one that the operation's x-roles does not list.
func (h *Handlers) authorizeCaller(c *gin.Context) {
	roles := getOperation(c).roles
	if roles["anonymous"] {
		return
	}
	caller, roleName, err := h.identifyCaller(c)
	if err != nil {
		respondWithError(c, err)
		return
	}
	if !roles[roleName] {
		respondWithError(c, apperror.New(apperror.KindForbidden, "forbidden", "role %s may not call this operation", roleName))
		return
	}
	c.Set(callerKey, &caller)
}

func (h *Handlers) identifyCaller(c *gin.Context) (caller database.Caller, roleName string, err error) {
	token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	if subtle.ConstantTimeCompare([]byte(token), []byte(h.Config.MarketplaceAPIKey)) == 1 {
		return database.NewSystemCaller(uuid.Nil), "marketplace", nil
	}
	caller, err = h.Auth.Authenticate(c.Request.Context(), token)
	if caller.IsPicker() {
		return caller, "picker", err
	}
	return caller, "retailer", err
}

// getCaller returns the caller of an operation that is not anonymous.
func getCaller(ctx context.Context) database.Caller {
	return *ctx.Value(callerKey).(*database.Caller)
}

// getMarketplaceCaller returns the marketplace, confined to the store in the request's path.
func getMarketplaceCaller(ctx context.Context, storeID uuid.UUID) database.Caller {
	caller := getCaller(ctx)
	caller.StoreID = storeID
	if storeID == uuid.Nil {
		caller.StoreID = uuid.Max // uuid.Nil would mean every store; uuid.Max matches none.
	}
	return caller
}
