package main

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"
)

const maxAdvanceSeconds = 400 * 24 * 60 * 60

type clockRequest struct {
	AdvanceSeconds int `json:"advanceSeconds"`
}

// restoreClock repeats the advances of earlier runs, so the clock is never behind the stored data.
func (d devControls) restoreClock(ctx context.Context) error {
	if _, err := d.owner.Exec(ctx, "CREATE TABLE IF NOT EXISTS dev_clock_advances (seconds integer NOT NULL)"); err != nil {
		return fmt.Errorf("create dev_clock_advances: %w", err)
	}
	var totalSeconds int64
	if err := d.owner.QueryRow(ctx, "SELECT coalesce(sum(seconds), 0) FROM dev_clock_advances").Scan(&totalSeconds); err != nil {
		return fmt.Errorf("read dev_clock_advances: %w", err)
	}
	d.clock.SetOffset(time.Duration(totalSeconds) * time.Second)
	return nil
}

func (d devControls) getClock(*http.Request) (any, error) {
	return map[string]time.Time{"now": d.clock.Now()}, nil
}

// advanceClock also runs the periodic jobs, because asynq reads the real clock.
func (d devControls) advanceClock(request *http.Request) (any, error) {
	var body clockRequest
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		return nil, err
	}
	if body.AdvanceSeconds < 0 || body.AdvanceSeconds > maxAdvanceSeconds {
		return nil, fmt.Errorf("advanceSeconds must be between 0 and %d", maxAdvanceSeconds)
	}
	if _, err := d.owner.Exec(request.Context(), "INSERT INTO dev_clock_advances VALUES ($1)", body.AdvanceSeconds); err != nil {
		return nil, err
	}
	d.clock.Advance(time.Duration(body.AdvanceSeconds) * time.Second)
	if err := d.instance.Tasks.RunPeriodicJobs(request.Context()); err != nil {
		return nil, err
	}
	return d.getClock(request)
}
