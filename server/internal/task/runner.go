// Package task runs background work: asynq tasks at a set time, and periodic jobs that need no Redis.
//
// Work is recorded in PostgreSQL first. A task runs it on time, and a periodic job catches whatever
// Redis lost, so every handler must be idempotent.
package task

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
)

const (
	backlogSize    = 4096
	enqueueTimeout = time.Second
	workerCount    = 8
	maxRetryCount  = 5
)

// Task is one delayed call of the handler that is registered for Type.
type Task struct {
	Type string
	// ID deduplicates tasks of one type.
	ID      string
	Payload any
	RunAt   time.Time
}

// Runner schedules and runs background work. Register handlers and jobs before Run.
type Runner struct {
	redis     *redis.Client
	queueName string
	clock     clockwork.Clock
	logger    *slog.Logger
	handlers  *asynq.ServeMux
	jobs      []periodicJob
	backlog   chan Task
}

// NewRunner returns a runner on the asynq queue named queueName.
func NewRunner(client *redis.Client, queueName string, clock clockwork.Clock, logger *slog.Logger) *Runner {
	return &Runner{
		redis:     client,
		queueName: queueName,
		clock:     clock,
		logger:    logger,
		handlers:  asynq.NewServeMux(),
		backlog:   make(chan Task, backlogSize),
	}
}

// RegisterHandler makes handle the handler of taskType.
func RegisterHandler[Payload any](runner *Runner, taskType string, handle func(context.Context, Payload) error) {
	runner.handlers.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return fmt.Errorf("decode %s payload: %w: %w", taskType, err, asynq.SkipRetry)
		}
		return handle(ctx, payload)
	})
}

// Schedule never blocks. When Redis is too slow the task is dropped, and its periodic job does the work.
func (r *Runner) Schedule(task Task) {
	select {
	case r.backlog <- task:
	default:
	}
}

// Run processes tasks and jobs until ctx is done.
func (r *Runner) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Concurrency:              workerCount,
		Queues:                   map[string]int{r.queueName: 1},
		TaskCheckInterval:        100 * time.Millisecond,
		DelayedTaskCheckInterval: 250 * time.Millisecond,
		Logger:                   asynqLogger{r.logger},
		LogLevel:                 asynq.WarnLevel,
	})
	if err := server.Start(r.handlers); err != nil {
		return fmt.Errorf("start task workers: %w", err)
	}
	defer server.Shutdown()

	var group sync.WaitGroup
	group.Go(func() { r.enqueueBacklog(ctx) })
	for _, job := range r.jobs {
		group.Go(func() { r.repeatJob(ctx, job) })
	}
	group.Wait()
	return nil
}

func (r *Runner) enqueueBacklog(ctx context.Context) {
	client := asynq.NewClientFromRedisClient(r.redis)
	for {
		select {
		case <-ctx.Done():
			return
		case task := <-r.backlog:
			if err := r.enqueueTask(ctx, client, task); err != nil && ctx.Err() == nil {
				r.logger.Warn("enqueue task failed", "task_type", task.Type, "error", err)
			}
		}
	}
}

func (r *Runner) enqueueTask(ctx context.Context, client *asynq.Client, task Task) error {
	payload, err := json.Marshal(task.Payload)
	if err != nil {
		return fmt.Errorf("encode payload: %w", err)
	}
	options := []asynq.Option{asynq.Queue(r.queueName), asynq.TaskID(task.Type + ":" + task.ID), asynq.MaxRetry(maxRetryCount)}
	if delay := r.clock.Until(task.RunAt); delay > 0 {
		// asynq reads the real clock and truncates to the second, which would run the task early.
		options = append(options, asynq.ProcessIn(delay+time.Second))
	}

	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err = client.EnqueueContext(ctx, asynq.NewTask(task.Type, payload), options...)
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}
