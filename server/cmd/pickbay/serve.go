package main

import (
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"
	"time"

	"github.com/spf13/cobra"

	"pickbay/server/internal/database"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run background work",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			ctx := command.Context()
			instance, err := openApp(ctx)
			if err != nil {
				return err
			}
			defer instance.Close()
			listener, err := new(net.ListenConfig).Listen(ctx, "tcp", instance.Config.ListenAddress)
			if err != nil {
				return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
			}
			metricsListener, err := new(net.ListenConfig).Listen(ctx, "tcp", instance.Config.MetricsAddress)
			if err != nil {
				return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
			}
			metricsServer := &http.Server{Handler: instance.Metrics.NewHandler(), ReadHeaderTimeout: 10 * time.Second}
			defer metricsServer.Close()
			go func() { _ = metricsServer.Serve(metricsListener) }()

			configureGarbageCollector()
			instance.Logger.Info("listening", "address", listener.Addr().String())
			return instance.Serve(ctx, listener)
		},
	}
}

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations, as the schema's owner in DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			url := os.Getenv("DATABASE_URL")
			if url == "" {
				return errors.New("DATABASE_URL is not set")
			}
			return database.Migrate(command.Context(), url)
		},
	}
}
