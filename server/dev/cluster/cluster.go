// Package cluster runs the production binary on a PostgreSQL and a Redis of its own, all on the loopback interface.
// The benchmarks and the fault test use it, because they load, stop and flush those services.
package cluster

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/redis/go-redis/v9"
	"github.com/spf13/afero"

	"pickbay/server/dev/standin"
)

// Cluster is a migrated database with the services around it.
type Cluster struct {
	Directory string
	Postgres  *Process
	Redis     *Process
	// SMTP and ObjectStore are the server's only routes to those stand-ins.
	SMTP        *Proxy
	ObjectStore *Proxy
	Mailbox     *standin.Mailbox
	// Superuser bypasses row-level security, to seed and inspect rows.
	Superuser         *pgxpool.Pool
	MarketplaceAPIKey string

	environment map[string]string
	instances   []*Process
	closers     []func()
}

// Run starts a cluster, calls use, and removes the cluster.
func Run(ctx context.Context, use func(cluster *Cluster) error) error {
	directory, err := os.MkdirTemp("", "pickbay-cluster-")
	if err != nil {
		return err
	}
	cluster := &Cluster{Directory: directory, MarketplaceAPIKey: rand.Text() + rand.Text()}
	defer cluster.close()
	for _, start := range []func(context.Context) error{
		cluster.buildServer, cluster.startPostgres, cluster.createDatabase, cluster.migrateDatabase, cluster.startRedis, cluster.startStandIns,
	} {
		if err := start(ctx); err != nil {
			return err
		}
	}
	return use(cluster)
}

// StartInstance starts one more `pickbay serve`.
func (c *Cluster) StartInstance(ctx context.Context) (*Process, error) {
	address, port := reserveAddress()
	metricsAddress, _ := reserveAddress()
	instance := &Process{
		Address: address,
		LogPath: filepath.Join(c.Directory, "server-"+port+".log"),
		newCommand: func() *exec.Cmd {
			command := exec.Command(c.getBinaryPath(), "serve")
			command.Env = []string{"LISTEN_ADDRESS=" + address, "METRICS_ADDRESS=" + metricsAddress}
			for name, value := range c.environment {
				command.Env = append(command.Env, name+"="+value)
			}
			return command
		},
		checkReady: func(ctx context.Context) error {
			return NewClient(address, "").Send(ctx, Request{Method: http.MethodGet, Path: "/readyz"}, nil)
		},
	}
	c.instances = append(c.instances, instance)
	return instance, instance.Start(ctx)
}

// SendRedisCommand sends one command to the cluster's Redis.
func (c *Cluster) SendRedisCommand(ctx context.Context, name string) error {
	client := redis.NewClient(&redis.Options{Addr: c.Redis.Address})
	defer client.Close()
	return client.Do(ctx, name).Err()
}

func (c *Cluster) getBinaryPath() string {
	return filepath.Join(c.Directory, "pickbay")
}

func (c *Cluster) buildServer(ctx context.Context) error {
	return runCommand(exec.CommandContext(ctx, "go", "build", "-tags=nomsgpack", "-o", c.getBinaryPath(), "pickbay/server/cmd/pickbay"))
}

func (c *Cluster) migrateDatabase(ctx context.Context) (err error) {
	command := exec.CommandContext(ctx, c.getBinaryPath(), "migrate")
	command.Env = []string{"DATABASE_URL=" + c.GetDatabaseURL("pickbay_owner")}
	if err := runCommand(command); err != nil {
		return err
	}
	if c.Superuser, err = pgxpool.New(ctx, c.GetDatabaseURL("postgres")); err != nil {
		return err
	}
	c.closers = append(c.closers, c.Superuser.Close)
	return nil
}

func (c *Cluster) startRedis(ctx context.Context) error {
	address, port := reserveAddress()
	c.Redis = &Process{
		Address: address,
		LogPath: filepath.Join(c.Directory, "redis.log"),
		newCommand: func() *exec.Cmd {
			return exec.Command("redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--dir", c.Directory)
		},
		checkReady: func(ctx context.Context) error { return c.SendRedisCommand(ctx, "PING") },
	}
	return c.Redis.Start(ctx)
}

func (c *Cluster) startStandIns(context.Context) error {
	services, err := standin.StartServices(map[string]string{
		"PUBLIC_URL":          "http://127.0.0.1",
		"DATABASE_URL":        c.GetDatabaseURL("pickbay_server"),
		"REDIS_URL":           "redis://" + c.Redis.Address,
		"MARKETPLACE_API_KEY": c.MarketplaceAPIKey,
	}, afero.NewMemMapFs())
	if err != nil {
		return err
	}
	c.environment, c.Mailbox = services.Environment, services.Mailbox
	c.SMTP, c.ObjectStore = newProxy(c.environment["SMTP_ADDRESS"]), newProxy(c.environment["S3_URL"][len("http://"):])
	c.environment["SMTP_ADDRESS"], c.environment["S3_URL"] = c.SMTP.address, "http://"+c.ObjectStore.address
	c.closers = append(c.closers, c.SMTP.Close, c.ObjectStore.Close, services.Close)
	for _, proxy := range []*Proxy{c.SMTP, c.ObjectStore} {
		if err := proxy.Open(); err != nil {
			return fmt.Errorf("listen on %s: %w", proxy.address, err)
		}
	}
	return nil
}

func (c *Cluster) close() {
	for _, instance := range c.instances {
		instance.Stop(syscall.SIGKILL)
	}
	for _, closeService := range c.closers {
		closeService()
	}
	c.Redis.Stop(syscall.SIGKILL)
	c.Postgres.Stop(syscall.SIGQUIT)
	_ = os.RemoveAll(c.Directory)
}
