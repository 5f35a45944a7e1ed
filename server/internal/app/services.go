package app

import (
	"pickbay/server/internal/auth"
	"pickbay/server/internal/catalog"
	"pickbay/server/internal/dashboard"
	"pickbay/server/internal/httpapi"
	"pickbay/server/internal/live"
	"pickbay/server/internal/order"
	"pickbay/server/internal/orderfeed"
	"pickbay/server/internal/product"
	"pickbay/server/internal/report"
	"pickbay/server/internal/service"
	"pickbay/server/internal/store"
	"pickbay/server/internal/support"
	"pickbay/server/internal/team"
	"pickbay/server/internal/wallet"
)

func newHandlers(hub *live.Hub, dependencies service.Dependencies) *httpapi.Handlers {
	authService := auth.NewService(dependencies)
	return &httpapi.Handlers{
		Dependencies: dependencies,
		Hub:          hub,
		Auth:         authService,
		Catalog:      catalog.NewService(dependencies),
		Dashboard:    dashboard.NewService(dependencies),
		Orders:       order.NewService(dependencies),
		Products:     product.NewService(dependencies),
		Stores:       store.NewService(dependencies, authService),
		Support:      support.NewService(dependencies),
		Team:         team.NewService(dependencies, authService),
		Wallet:       wallet.NewService(dependencies),
		Reports:      report.NewService(dependencies),
		OrderFeed:    orderfeed.NewService(dependencies),
	}
}
