// Package app wires the server together. Production, development and tests all run this one type.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"pickbay/server/internal/config"
	"pickbay/server/internal/database"
	"pickbay/server/internal/httpapi"
	"pickbay/server/internal/live"
	"pickbay/server/internal/mail"
	"pickbay/server/internal/metrics"
	"pickbay/server/internal/objectstore"
	"pickbay/server/internal/outbox"
	"pickbay/server/internal/push"
	"pickbay/server/internal/service"
	"pickbay/server/internal/task"
)

const shutdownTimeout = 20 * time.Second

// App is one server instance.
type App struct {
	*httpapi.Handlers
	// Router serves the API. An entry point may wrap it before Serve.
	Router http.Handler
	broker *live.Broker
}

// New connects to PostgreSQL and builds every service. Redis, SMTP and the object store may be down.
func New(ctx context.Context, settings config.Config, clock clockwork.Clock, logger *slog.Logger) (*App, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL is not a Redis URL")
	}
	redisOptions.ContextTimeoutEnabled = true // Otherwise a stalled Redis outlasts a context's deadline.
	redisClient := redis.NewClient(redisOptions)
	bucket, err := objectstore.NewBucket(settings.Objects)
	if err != nil {
		return nil, err
	}
	hub := live.NewHub()
	broker := live.NewBroker(hub, redisClient, settings.RedisNamespace, logger)
	postgres, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections, clock, broker)
	if err != nil {
		return nil, err
	}

	pushSender := push.NewStreamSender(postgres)
	tasks := task.NewRunner(redisClient, settings.RedisNamespace, clock, logger)
	handlers := newHandlers(hub, service.Dependencies{
		Config:   settings,
		Clock:    clock,
		Logger:   logger,
		Database: postgres,
		Redis:    redisClient,
		Push:     push.NewNotifier(pushSender),
		Tasks:    tasks,
		Outbox:   outbox.New(postgres, tasks, mail.NewSender(settings.Mail), clock, logger),
		Objects:  bucket,
	})
	handlers.PushSender = pushSender
	handlers.Metrics = metrics.New(postgres.GetPoolStats)
	handlers.Tasks.RegisterPeriodicJob("delete expired idempotency keys", database.IdempotencyCleanupInterval, postgres.DeleteExpiredIdempotencyKeys)
	handlers.Tasks.RegisterPeriodicJob("delete expired push messages", push.CleanupInterval, func(ctx context.Context) error {
		return pushSender.DeleteExpiredMessages(ctx, clock.Now())
	})
	handlers.Tasks.RegisterPeriodicJob("ping streams", live.PingInterval, func(ctx context.Context) error {
		return hub.SendPings(ctx, postgres.AsSystem(), clock.Now())
	})
	router, err := httpapi.NewRouter(handlers)
	if err != nil {
		postgres.Close()
		return nil, err
	}
	return &App{Handlers: handlers, Router: router, broker: broker}, nil
}

// Serve answers requests and runs background work until ctx is done, then lets running requests finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.Router,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       5 * time.Minute,
		WriteTimeout:      5 * time.Minute,
		IdleTimeout:       2 * time.Minute,
	}
	server.RegisterOnShutdown(a.Hub.Close)

	group, ctx := errgroup.WithContext(ctx)
	backgroundCtx, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	group.Go(func() error {
		a.broker.Run(backgroundCtx)
		return nil
	})
	group.Go(func() error { return a.Tasks.Run(backgroundCtx) })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		defer stopBackground()
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(backgroundCtx, shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}

// FlushChanges tells running instances about the writes of an App that does not Serve, such as an operator command.
// If Redis is down they notice the writes at their next ping, so a failure is only logged.
func (a *App) FlushChanges(ctx context.Context) {
	if err := a.broker.Flush(ctx); err != nil {
		a.Logger.Warn("publish to Redis failed; running instances notice the change at their next ping", "error", err)
	}
}

// Close releases the connections to PostgreSQL and Redis.
func (a *App) Close() {
	a.Database.Close()
	_ = a.Redis.Close()
}
