package task

import (
	"context"
	"errors"
	"time"
)

const jobTimeout = time.Minute

type periodicJob struct {
	name     string
	interval time.Duration
	run      func(ctx context.Context) error
}

// RegisterPeriodicJob makes every instance call run once per interval.
func (r *Runner) RegisterPeriodicJob(name string, interval time.Duration, run func(ctx context.Context) error) {
	r.jobs = append(r.jobs, periodicJob{name: name, interval: interval, run: run})
}

// RunPeriodicJobs runs each periodic job once, now.
func (r *Runner) RunPeriodicJobs(ctx context.Context) error {
	var errs []error
	for _, job := range r.jobs {
		errs = append(errs, job.run(ctx))
	}
	return errors.Join(errs...)
}

func (r *Runner) repeatJob(ctx context.Context, job periodicJob) {
	ticker := r.clock.NewTicker(job.interval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.Chan():
			jobCtx, cancel := context.WithTimeout(ctx, jobTimeout)
			if err := job.run(jobCtx); err != nil && ctx.Err() == nil {
				r.logger.Error("periodic job failed", "job", job.name, "error", err)
			}
			cancel()
		}
	}
}
