package live

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	outboxSize     = 4096
	publishTimeout = time.Second
	// publishInterval makes the messages of a busy instance share round trips. An isolated message is not delayed.
	publishInterval = 2 * time.Millisecond
)

type envelope struct {
	InstanceID uuid.UUID `json:"instanceId"`
	Message
}

// Broker delivers messages to this instance's hub directly, and to other instances through Redis.
// A message that Redis loses is noticed at the next ping.
type Broker struct {
	hub        *Hub
	redis      *redis.Client
	channel    string
	instanceID uuid.UUID
	outbox     chan Message
	logger     *slog.Logger
}

// NewBroker returns a broker on the Redis channel of namespace.
func NewBroker(hub *Hub, client *redis.Client, namespace string, logger *slog.Logger) *Broker {
	return &Broker{
		hub:        hub,
		redis:      client,
		channel:    namespace + ":changes",
		instanceID: uuid.New(),
		outbox:     make(chan Message, outboxSize),
		logger:     logger,
	}
}

// Publish never blocks, so a stalled Redis does not delay writes.
func (b *Broker) Publish(message Message) {
	b.hub.Deliver(message)
	select {
	case b.outbox <- message:
	default:
	}
}

// Run exchanges messages with Redis until ctx is done.
func (b *Broker) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { b.sendMessages(ctx) })
	group.Go(func() { b.receiveMessages(ctx) })
	group.Wait()
}

// Flush sends the queued messages to Redis. It is for a process that publishes without calling Run.
func (b *Broker) Flush(ctx context.Context) error {
	return b.publishBatch(ctx, b.drainOutbox())
}

func (b *Broker) drainOutbox() []Message {
	messages := make([]Message, len(b.outbox))
	for index := range messages {
		messages[index] = <-b.outbox
	}
	return messages
}

func (b *Broker) sendMessages(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case message := <-b.outbox:
			messages := append([]Message{message}, b.drainOutbox()...)
			if err := b.publishBatch(ctx, messages); err != nil && ctx.Err() == nil {
				b.logger.Warn("publish to Redis failed", "message_count", len(messages), "error", err)
			}
			time.Sleep(publishInterval)
		}
	}
}

func (b *Broker) publishBatch(ctx context.Context, messages []Message) error {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	_, err := b.redis.Pipelined(ctx, func(pipeline redis.Pipeliner) error {
		for _, message := range messages {
			payload, err := json.Marshal(envelope{InstanceID: b.instanceID, Message: message})
			if err != nil {
				return err
			}
			pipeline.Publish(ctx, b.channel, payload)
		}
		return nil
	})
	return err
}

func (b *Broker) receiveMessages(ctx context.Context) {
	subscription := b.redis.Subscribe(ctx, b.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for received := range subscription.Channel(redis.WithChannelSize(outboxSize)) {
		var decoded envelope
		if err := json.Unmarshal([]byte(received.Payload), &decoded); err != nil {
			b.logger.Warn("decode Redis message failed", "error", err)
		} else if decoded.InstanceID != b.instanceID {
			b.hub.Deliver(decoded.Message)
		}
	}
}
