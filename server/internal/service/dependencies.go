// Package service defines what every domain service is built from.
package service

import (
	"log/slog"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"pickbay/server/internal/config"
	"pickbay/server/internal/database"
	"pickbay/server/internal/objectstore"
	"pickbay/server/internal/outbox"
	"pickbay/server/internal/push"
	"pickbay/server/internal/task"
)

// Dependencies is the infrastructure that package app hands to each service.
type Dependencies struct {
	Config   config.Config
	Clock    clockwork.Clock
	Logger   *slog.Logger
	Database *database.Database
	Redis    *redis.Client
	Tasks    *task.Runner
	Push     *push.Notifier
	Outbox   *outbox.Outbox
	Objects  *objectstore.Bucket
}
