package app

import (
	"pickbay/server/internal/auth"
	"pickbay/server/internal/dashboard"
	"pickbay/server/internal/httpapi"
	"pickbay/server/internal/live"
	"pickbay/server/internal/order"
	"pickbay/server/internal/product"
	"pickbay/server/internal/service"
	"pickbay/server/internal/store"
	"pickbay/server/internal/support"
	"pickbay/server/internal/team"
)

func newHandlers(hub *live.Hub, dependencies service.Dependencies) *httpapi.Handlers {
	authService := auth.NewService(dependencies)
	return &httpapi.Handlers{
		Dependencies: dependencies,
		Hub:          hub,
		Auth:         authService,
		Dashboard:    dashboard.NewService(dependencies),
		Orders:       order.NewService(dependencies),
		Products:     product.NewService(dependencies),
		Stores:       store.NewService(dependencies, authService),
		Support:      support.NewService(dependencies),
		Team:         team.NewService(dependencies, authService),
	}
}
