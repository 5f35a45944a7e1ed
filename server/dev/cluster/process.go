package cluster

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os"
	"os/exec"
	"strconv"
	"syscall"
	"time"
)

const (
	startTimeout = 2 * time.Minute
	pollInterval = 50 * time.Millisecond
)

// Process is a child process that can be stopped and started again at the same address.
type Process struct {
	Address string
	LogPath string

	newCommand func() *exec.Cmd
	checkReady func(ctx context.Context) error
	command    *exec.Cmd
}

// Start starts the process and waits until it is ready.
func (p *Process) Start(ctx context.Context) error {
	logFile, err := os.OpenFile(p.LogPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	if err != nil {
		return err
	}
	defer logFile.Close()
	command := p.newCommand()
	command.Stdout, command.Stderr = logFile, logFile
	if err := command.Start(); err != nil {
		return err
	}
	p.command = command
	if err := WaitUntil(ctx, startTimeout, p.checkReady); err != nil {
		log, _ := os.ReadFile(p.LogPath)
		return fmt.Errorf("start %s: %w\n%s", command.Path, err, log[max(0, len(log)-2000):])
	}
	return nil
}

// Stop sends signal and waits for the exit. It does nothing if the process is stopped.
func (p *Process) Stop(signal syscall.Signal) {
	if p != nil && p.command != nil {
		_ = p.command.Process.Signal(signal)
		_ = p.command.Wait()
		p.command = nil
	}
}

// GetPID returns the ID of the running process.
func (p *Process) GetPID() int {
	return p.command.Process.Pid
}

// WaitUntil repeats check until it succeeds, and returns its last error after timeout.
func WaitUntil(ctx context.Context, timeout time.Duration, check func(ctx context.Context) error) error {
	for deadline := time.Now().Add(timeout); ; time.Sleep(pollInterval) {
		if err := check(ctx); err == nil || time.Now().After(deadline) || ctx.Err() != nil {
			return errors.Join(err, ctx.Err())
		}
	}
}

// Ports come from below the ephemeral range, so that no client socket takes the port of a stopped process.
var nextPort = 20_000 + os.Getpid()%500*20

func reserveAddress() (address, port string) {
	for {
		nextPort++
		port = strconv.Itoa(nextPort)
		address = net.JoinHostPort("127.0.0.1", port)
		if listener, err := net.Listen("tcp", address); err == nil {
			_ = listener.Close()
			return address, port
		}
	}
}

func runCommand(command *exec.Cmd) error {
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("run %s: %w\n%s", command, err, output)
	}
	return nil
}
