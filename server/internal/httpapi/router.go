// Package httpapi serves the OpenAPI contract with Gin. Handlers decode, call a service and respond.
package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/auth"
	"pickbay/server/internal/catalog"
	"pickbay/server/internal/dashboard"
	"pickbay/server/internal/live"
	"pickbay/server/internal/metrics"
	"pickbay/server/internal/order"
	"pickbay/server/internal/orderfeed"
	"pickbay/server/internal/product"
	"pickbay/server/internal/push"
	"pickbay/server/internal/report"
	"pickbay/server/internal/service"
	"pickbay/server/internal/store"
	"pickbay/server/internal/support"
	"pickbay/server/internal/team"
	"pickbay/server/internal/wallet"
)

// Handlers implements the contract's operations on the domain services.
type Handlers struct {
	service.Dependencies
	Metrics    *metrics.Metrics
	Hub        *live.Hub
	PushSender *push.StreamSender
	Auth       *auth.Service
	Catalog    *catalog.Service
	Dashboard  *dashboard.Service
	Orders     *order.Service
	Products   *product.Service
	Stores     *store.Service
	Support    *support.Service
	Team       *team.Service
	Wallet     *wallet.Service
	Reports    *report.Service
	OrderFeed  *orderfeed.Service
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the HTTP handler of the whole API.
func NewRouter(handlers *Handlers) (http.Handler, error) {
	operations, err := indexOperations()
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	engine.ContextWithFallback = true
	if err := engine.SetTrustedProxies(handlers.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(handlers.observeRequest, gin.CustomRecoveryWithWriter(nil, respondToPanic))
	engine.NoRoute(func(c *gin.Context) { respondWithError(c, apperror.NewNotFound("route", c.Request.URL.Path)) })
	registerAccountPages(engine)

	contractRoutes := engine.Group("", operations.resolveOperation, handlers.authorizeCaller, validateRequest)
	contractRoutes.GET("/orders/stream", handlers.streamEvents)
	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  respondToUndecodableRequest,
		HandlerErrorFunc:         respondWithError,
		ResponseErrorHandlerFunc: respondWithError,
	})
	api.RegisterHandlersWithOptions(contractRoutes, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondToUndecodableRequest(c, err) },
	})
	return compressProductLists(engine), nil
}

// copyContext avoids a data race: Gin reuses its context, which pgxpool can still read after a cancelled request.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
