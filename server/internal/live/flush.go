package live

import "context"

// Flush sends the queued messages to Redis. It is for a process that publishes without calling Run.
func (b *Broker) Flush(ctx context.Context) error {
	var messages []Message
	for range len(b.outbox) {
		messages = append(messages, <-b.outbox)
	}
	return b.publishBatch(ctx, messages)
}
