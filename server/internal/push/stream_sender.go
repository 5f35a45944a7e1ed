package push

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
)

const (
	// CleanupInterval is the time between two runs of DeleteExpiredMessages.
	CleanupInterval = time.Minute

	messageRetention = 15 * time.Minute
	maxBacklogSize   = 50
)

// StreamSender is the production PushSender. It delivers on the stream of the session that saved each push token,
// so a token stays out of Redis, and a copy of it in another session receives nothing.
type StreamSender struct {
	database *database.Database
}

// NewStreamSender returns a sender that keeps its backlog in postgres.
func NewStreamSender(postgres *database.Database) *StreamSender {
	return &StreamSender{database: postgres}
}

// Send publishes message, and stores it for the devices whose stream is down.
func (s *StreamSender) Send(ctx context.Context, tx *database.Tx, devices []Device, message api.PushMessage) error {
	sessionIDs := make([]uuid.UUID, len(devices))
	for index, device := range devices {
		sessionIDs[index] = device.SessionID
	}
	encodedMessage, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode push message: %w", err)
	}
	err = tx.QueueAsSystem().InsertPushMessage(ctx, db.InsertPushMessageParams{
		ID:         message.ID,
		StoreID:    tx.Store.ID,
		Revision:   tx.Store.Revision,
		SessionIds: sessionIDs,
		Message:    encodedMessage,
		CreatedAt:  tx.Now,
	})
	if err != nil {
		return fmt.Errorf("insert push message: %w", err)
	}
	tx.Publish(live.Event{Type: api.StreamEventTypePush, Push: &message, RecipientSessionIDs: sessionIDs})
	return nil
}

// GetBacklog returns the newest messages that the caller's device was sent after afterRevision, oldest first.
// Without afterRevision it returns only the revision to continue from.
func (s *StreamSender) GetBacklog(ctx context.Context, caller database.Caller, afterRevision *int64) (api.PushBacklog, error) {
	queries := s.database.As(database.NewSystemCaller(caller.StoreID))
	// The revision is read first, so a concurrent message is returned twice rather than skipped.
	revision, err := queries.GetStoreRevision(ctx, caller.StoreID)
	if err != nil {
		return api.PushBacklog{}, fmt.Errorf("read revision of store %s: %w", caller.StoreID, err)
	}
	backlog := api.PushBacklog{Items: []api.PushMessage{}, Revision: revision}
	if afterRevision == nil {
		return backlog, nil
	}

	encodedMessages, err := queries.ListPushMessages(ctx, db.ListPushMessagesParams{
		StoreID:       caller.StoreID,
		SessionID:     caller.SessionID,
		AfterRevision: *afterRevision,
		RowLimit:      maxBacklogSize,
	})
	if err != nil {
		return api.PushBacklog{}, fmt.Errorf("list push messages: %w", err)
	}
	for _, encodedMessage := range slices.Backward(encodedMessages) {
		var message api.PushMessage
		if err := json.Unmarshal(encodedMessage, &message); err != nil {
			return api.PushBacklog{}, fmt.Errorf("decode push message: %w", err)
		}
		backlog.Items = append(backlog.Items, message)
	}
	return backlog, nil
}

// DeleteExpiredMessages deletes the messages that are older than messageRetention at now.
func (s *StreamSender) DeleteExpiredMessages(ctx context.Context, now time.Time) error {
	if err := s.database.AsSystem().DeleteExpiredPushMessages(ctx, now.Add(-messageRetention)); err != nil {
		return fmt.Errorf("delete expired push messages: %w", err)
	}
	return nil
}
