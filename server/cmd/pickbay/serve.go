package main

import (
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/spf13/cobra"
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
