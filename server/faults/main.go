// Command faults runs two instances under mixed load while it stops their services, and then checks every invariant.
//
// Usage: go run ./faults [-rounds 3] [-outage 3s]
package main

import (
	"context"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"pickbay/server/dev/cluster"
)

// runTimeout bounds the load, and ends before the access tokens expire.
const runTimeout = 14 * time.Minute

var (
	roundCount     = flag.Int("rounds", 3, "number of times that each fault is injected")
	outageDuration = flag.Duration("outage", 3*time.Second, "duration of each outage, and of the pause after it")
)

type fault struct {
	name    string
	inject  func() error
	recover func() error
}

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt)
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	err := cluster.Run(ctx, func(services *cluster.Cluster) error { return runFaultTest(ctx, services) })
	cancel()
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "FAIL:", err)
		os.Exit(1)
	}
}

func runFaultTest(ctx context.Context, services *cluster.Cluster) error {
	ctx, stopObservers := context.WithCancel(ctx)
	defer stopObservers()
	load, err := newWorkload(ctx, services)
	if err != nil {
		return err
	}
	for _, store := range load.stores {
		go store.observer.followStore(ctx)
	}

	group, loadCtx := errgroup.WithContext(ctx)
	load.start(loadCtx, group)
	group.Go(func() error {
		defer load.isFinishing.Store(true)
		return injectFaults(loadCtx, listFaults(loadCtx, services, load.instances))
	})
	if err := group.Wait(); err != nil {
		return err
	}
	return load.checkInvariants(ctx)
}

func listFaults(ctx context.Context, services *cluster.Cluster, instances []*cluster.Process) []fault {
	stopProcess := func(name string, process *cluster.Process, signal syscall.Signal) fault {
		return fault{name, func() error { process.Stop(signal); return nil }, func() error { return process.Start(ctx) }}
	}
	closeProxy := func(name string, proxy *cluster.Proxy) fault {
		return fault{name, func() error { proxy.Close(); return nil }, proxy.Open}
	}
	return []fault{
		closeProxy("stop SMTP", services.SMTP),
		stopProcess("kill the first instance", instances[0], syscall.SIGKILL),
		stopProcess("crash and restart PostgreSQL", services.Postgres, syscall.SIGQUIT),
		{"flush Redis", func() error { return services.SendRedisCommand(ctx, "FLUSHALL") }, func() error { return nil }},
		stopProcess("shut the second instance down", instances[1], syscall.SIGTERM),
		closeProxy("stop the object store", services.ObjectStore),
		stopProcess("stop Redis", services.Redis, syscall.SIGKILL),
	}
}

func injectFaults(ctx context.Context, faults []fault) error {
	for round := range *roundCount {
		for _, current := range faults {
			fmt.Printf("round %d: %s\n", round+1, current.name)
			for _, step := range []func() error{current.inject, current.recover} {
				time.Sleep(*outageDuration)
				if err := ctx.Err(); err != nil {
					return err
				}
				if err := step(); err != nil {
					return fmt.Errorf("%s: %w", current.name, err)
				}
			}
		}
	}
	return nil
}
