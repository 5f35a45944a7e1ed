// Package outbox delivers mail durably. A mail is recorded in the caller's transaction, and sent at least once
// after the commit: by a task, or by a periodic job when Redis has lost the task.
package outbox

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/errgroup"

	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/mail"
	"pickbay/server/internal/task"
)

const (
	sendTaskType = "mail:send"
	pollInterval = 5 * time.Second
	// batchSize mails are sent at once, so that one poll takes at most attemptTimeout.
	batchSize      = 16
	attemptTimeout = 25 * time.Second
	// minRetryDelay exceeds attemptTimeout, so two attempts at one mail never overlap.
	minRetryDelay = 30 * time.Second
	maxRetryDelay = 30 * time.Minute
	maxMailAge    = 72 * time.Hour
)

// ErrObsolete is returned by a Composer to drop a mail that is no longer needed.
var ErrObsolete = errors.New("the mail is obsolete")

// Kind names a type of mail. It is stored, so it must stay stable across releases.
type Kind string

// Composer builds the mail about the row with referenceID. It runs once for each attempt.
type Composer func(ctx context.Context, referenceID uuid.UUID) (mail.Content, error)

// Outbox records and sends mail.
type Outbox struct {
	database  *database.Database
	tasks     *task.Runner
	sender    *mail.Sender
	clock     clockwork.Clock
	logger    *slog.Logger
	composers map[Kind]Composer
}

// attempt identifies one try at sending a mail. Index counts from 0.
type attempt struct {
	MailID uuid.UUID `json:"mailId"`
	Index  int32     `json:"index"`
}

// New returns an outbox, and registers its task handler and periodic job with tasks.
func New(postgres *database.Database, tasks *task.Runner, sender *mail.Sender, clock clockwork.Clock, logger *slog.Logger) *Outbox {
	o := &Outbox{database: postgres, tasks: tasks, sender: sender, clock: clock, logger: logger, composers: map[Kind]Composer{}}
	task.RegisterHandler(tasks, sendTaskType, o.runAttempt)
	tasks.RegisterPeriodicJob("send due mail", pollInterval, o.sendDueMail)
	return o
}

// RegisterKind makes compose the composer of kind. Call it while the services are built.
func (o *Outbox) RegisterKind(kind Kind, compose Composer) {
	o.composers[kind] = compose
}

// EnqueueMail records a mail that is sent once tx has committed.
func (o *Outbox) EnqueueMail(ctx context.Context, tx *database.Tx, kind Kind, referenceID uuid.UUID) error {
	mailID := database.NewID()
	err := tx.AsSystem().InsertOutboxMail(ctx, db.InsertOutboxMailParams{ID: mailID, Kind: string(kind), ReferenceID: referenceID, Now: tx.Now})
	if err != nil {
		return fmt.Errorf("insert %s mail: %w", kind, err)
	}
	tx.AfterCommit(func() { o.scheduleAttempt(attempt{MailID: mailID}, tx.Now) })
	return nil
}

func (o *Outbox) scheduleAttempt(next attempt, runAt time.Time) {
	o.tasks.Schedule(task.Task{Type: sendTaskType, ID: fmt.Sprintf("%s:%d", next.MailID, next.Index), Payload: next, RunAt: runAt})
}

func (o *Outbox) sendDueMail(ctx context.Context) error {
	rows, err := o.database.AsSystem().ListDueOutboxMail(ctx, db.ListDueOutboxMailParams{Now: o.clock.Now(), RowLimit: batchSize})
	if err != nil {
		return fmt.Errorf("list due mail: %w", err)
	}
	var group errgroup.Group
	for _, row := range rows {
		group.Go(func() error { return o.runAttempt(ctx, attempt{MailID: row.ID, Index: row.AttemptCount}) })
	}
	return group.Wait()
}

// runAttempt records the time of the next attempt before it sends, so a crash is retried like a failure.
func (o *Outbox) runAttempt(ctx context.Context, current attempt) error {
	queries := o.database.AsSystem()
	retryAt := o.clock.Now().Add(getRetryDelay(current.Index))
	row, err := queries.ClaimOutboxMail(ctx, db.ClaimOutboxMailParams{ID: current.MailID, AttemptCount: current.Index, NextAttemptAt: retryAt})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim mail %s: %w", current.MailID, err)
	}

	if err := o.sendMail(ctx, Kind(row.Kind), row.ReferenceID); err != nil && !errors.Is(err, ErrObsolete) {
		logger := o.logger.With("mail_id", current.MailID, "kind", row.Kind, "attempt_index", current.Index, "error", err)
		if o.clock.Since(row.CreatedAt) < maxMailAge {
			logger.Warn("send mail failed; a retry is scheduled")
			o.scheduleAttempt(attempt{MailID: current.MailID, Index: current.Index + 1}, retryAt)
			return nil
		}
		logger.Error("send mail failed; the mail is dropped")
	}
	if err := queries.DeleteOutboxMail(ctx, current.MailID); err != nil {
		return fmt.Errorf("delete mail %s: %w", current.MailID, err)
	}
	return nil
}

func (o *Outbox) sendMail(ctx context.Context, kind Kind, referenceID uuid.UUID) error {
	compose, isRegistered := o.composers[kind]
	if !isRegistered {
		return fmt.Errorf("kind %q has no composer", kind)
	}
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	content, err := compose(ctx, referenceID)
	if err != nil {
		return err
	}
	message, err := mail.RenderMessage(content)
	if err != nil {
		return err
	}
	return o.sender.SendMessage(ctx, message)
}

func getRetryDelay(attemptIndex int32) time.Duration {
	const maxDoublingCount = 10
	return min(minRetryDelay<<min(attemptIndex, maxDoublingCount), maxRetryDelay)
}
