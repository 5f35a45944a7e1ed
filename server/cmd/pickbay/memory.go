package main

import (
	"os"
	"runtime/debug"
)

// With Go's defaults, the heap of a few MiB would be collected dozens of times a second under load.
// The limit is soft, and suits 5,000 open streams.
const (
	defaultGCPercent        = 400
	defaultMemoryLimitBytes = 232 << 20
)

// configureGarbageCollector applies the server's defaults where GOGC and GOMEMLIMIT are unset.
// It also releases the garbage of start-up, which an idle server would keep for minutes.
func configureGarbageCollector() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
	debug.FreeOSMemory()
}
