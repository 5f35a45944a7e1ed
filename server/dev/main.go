// Command dev runs the server for development: stand-ins, a controllable clock, demo data and the /dev routes.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/afero"

	"pickbay/server/dev/demo"
	"pickbay/server/dev/devdb"
	"pickbay/server/dev/fixture"
	"pickbay/server/dev/standin"
	"pickbay/server/internal/app"
	"pickbay/server/internal/config"
)

var (
	listenAddress   = flag.String("listen", "127.0.0.1:8080", "address of the API")
	accountsPath    = flag.String("accounts", "dev/accounts.json", "path of the test logins")
	objectDirectory = flag.String("objects", ".dev/objects", "directory of the S3 stand-in")
	isThrowaway     = flag.Bool("throwaway", false, "use a temporary database without demo data")
)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	accounts, err := fixture.ReadAccounts(*accountsPath)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", *listenAddress)
	if err != nil {
		return fmt.Errorf("cannot listen on %s; stop the process that uses this port", *listenAddress)
	}
	apiURL := "http://" + listener.Addr().String()

	databaseURL, objectFiles, releaseStorage, err := prepareStorage(ctx)
	if err != nil {
		return err
	}
	defer releaseStorage()

	environment := map[string]string{
		"PUBLIC_URL":          apiURL,
		"MARKETPLACE_API_KEY": accounts.MarketplaceAPIKey,
		"TOKEN_SECRET":        "development-secret-that-outlives-a-restart",
		"PASSWORD_HASH_COST":  "4",
		"LOG_LEVEL":           "warn",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	environment["DATABASE_URL"] = databaseURL
	services, err := standin.StartServices(environment, objectFiles)
	if err != nil {
		return err
	}
	defer services.Close()
	settings, err := config.Parse(services.Environment)
	if err != nil {
		return err
	}

	clock := standin.NewOffsetClock()
	instance, err := app.New(ctx, settings, clock, slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))
	if err != nil {
		return err
	}
	defer instance.Close()
	owner, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer owner.Close()

	controls := devControls{instance: instance, clock: clock, mailbox: services.Mailbox, owner: owner}
	if err := controls.restoreClock(ctx); err != nil {
		return err
	}
	if !*isThrowaway {
		storeID, err := demo.Seeder{App: instance, Owner: owner, Clock: clock, Accounts: accounts}.EnsureSeeded(ctx)
		if err != nil {
			return fmt.Errorf("seed demo data: %w", err)
		}
		controls.demoStoreID = &storeID
	}
	instance.Router = controls.wrapRouter(instance.Router)
	fmt.Println("API listening on", apiURL)
	return instance.Serve(ctx, listener)
}

// prepareStorage returns the database and the object files, and a function that removes them if they are temporary.
func prepareStorage(ctx context.Context) (databaseURL string, objectFiles afero.Fs, release func(), err error) {
	if *isThrowaway {
		databaseURL, drop, err := devdb.CreateThrowaway(ctx)
		return databaseURL, afero.NewMemMapFs(), func() { _ = drop() }, err
	}
	if err := os.MkdirAll(*objectDirectory, 0o750); err != nil {
		return "", nil, nil, err
	}
	return devdb.GetURL(), afero.NewBasePathFs(afero.NewOsFs(), *objectDirectory), func() {}, devdb.Prepare(ctx, devdb.GetURL())
}
