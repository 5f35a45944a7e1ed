// Command pickbay is the production server, with its migration and operator commands.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/spf13/cobra"

	"pickbay/server/internal/app"
	"pickbay/server/internal/config"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "pickbay:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{Use: "pickbay", Short: "The Pickbay server", SilenceUsage: true, SilenceErrors: true}
	root.AddCommand(newServeCommand(), newMigrateCommand())
	root.AddCommand(newTicketsCommand(openApp))
	root.AddCommand(newStoresCommand(openApp), newAccountsCommand(openApp))
	return root
}

// openApp builds the app from the environment. The caller closes it.
func openApp(ctx context.Context) (*app.App, error) {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return nil, err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	redis.SetLogger(redisLogger{logger})
	return app.New(ctx, settings, clockwork.NewRealClock(), logger)
}

// redisLogger replaces go-redis's process-wide logger, which would write plain text into the JSON log.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, values ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, values...))
}
