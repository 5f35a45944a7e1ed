// Package apitest runs the real server for tests: its own PostgreSQL database, a fake clock and the stand-ins.
// With REDIS_URL set it uses that Redis, in a namespace of its own.
package apitest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
	"github.com/spf13/afero"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/dev/standin"
	"pickbay/server/internal/app"
	"pickbay/server/internal/config"
)

// StartTime is the fake clock's first instant, a Monday.
var StartTime = time.Date(2027, time.January, 11, 10, 0, 0, 0, time.UTC)

// Server is one running instance.
type Server struct {
	*app.App
	URL     string
	Clock   *clockwork.FakeClock
	Mailbox *standin.Mailbox
	// Owner bypasses row-level security, to arrange and inspect rows.
	Owner *pgxpool.Pool

	t          testing.TB
	httpClient *http.Client
}

// Option changes the settings of a Server before it starts.
type Option func(settings *config.Config)

// StartServer starts an instance on a new database, and stops it when the test ends.
func StartServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	ownerURL, serverURL := CreateDatabase(t)
	owner, err := pgxpool.New(context.Background(), ownerURL)
	require.NoError(t, err)
	t.Cleanup(owner.Close)

	services, err := standin.StartServices(map[string]string{
		"PUBLIC_URL":               "http://replaced.test",
		"DATABASE_URL":             serverURL,
		"DATABASE_MAX_CONNECTIONS": "4",
		"REDIS_URL":                os.Getenv("REDIS_URL"),
		"REDIS_NAMESPACE":          "test-" + rand.Text(),
		"MARKETPLACE_API_KEY":      rand.Text() + rand.Text(),
		"PASSWORD_HASH_COST":       "4",
	}, afero.NewMemMapFs())
	require.NoError(t, err)
	t.Cleanup(services.Close)
	settings, err := config.Parse(services.Environment)
	require.NoError(t, err)

	server := Server{t: t, Clock: clockwork.NewFakeClockAt(StartTime), Mailbox: services.Mailbox, Owner: owner}
	return server.startInstance(settings, options)
}

// StartPeer starts another instance on the same database, Redis and clock.
func (s *Server) StartPeer(options ...Option) *Server {
	return s.startInstance(s.Config, options)
}

// AdvanceClock moves the clock, and then runs the periodic jobs to completion.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.t.Helper()
	s.Clock.Advance(duration)
	require.NoError(s.t, s.Tasks.RunPeriodicJobs(s.t.Context()))
}

// Exec runs sql as the schema's owner.
func (s *Server) Exec(sql string, arguments ...any) {
	s.t.Helper()
	_, err := s.Owner.Exec(s.t.Context(), sql, arguments...)
	require.NoError(s.t, err)
}

// QueryValue returns the single value that sql selects, as the schema's owner.
func QueryValue[T any](s *Server, sql string, arguments ...any) T {
	s.t.Helper()
	var value T
	require.NoError(s.t, s.Owner.QueryRow(s.t.Context(), sql, arguments...).Scan(&value))
	return value
}

// manualClock shows the fake time but never ticks, so periodic jobs run only when a test asks.
type manualClock struct {
	*clockwork.FakeClock
}

func (manualClock) NewTicker(interval time.Duration) clockwork.Ticker {
	return clockwork.NewFakeClock().NewTicker(interval)
}

func (s *Server) startInstance(settings config.Config, options []Option) *Server {
	t := s.t
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	instance := *s
	instance.URL = "http://" + listener.Addr().String()
	instance.httpClient = &http.Client{Transport: &http.Transport{}}
	settings.PublicURL = instance.URL
	for _, option := range options {
		option(&settings)
	}

	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))
	instance.App, err = app.New(t.Context(), settings, manualClock{s.Clock}, logger)
	require.NoError(t, err)
	ctx, stop := context.WithCancel(context.Background())
	serveResult := make(chan error)
	go func() { serveResult <- instance.Serve(ctx, listener) }()
	t.Cleanup(func() {
		instance.httpClient.CloseIdleConnections()
		stop()
		assert.NoError(t, <-serveResult)
		instance.Close()
	})
	return &instance
}
