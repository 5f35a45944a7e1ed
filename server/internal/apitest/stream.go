package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/eventstream"
)

const streamReadTimeout = 20 * time.Second

// Stream is an open GET /orders/stream.
type Stream struct {
	t      testing.TB
	events chan api.StreamEvent
}

// OpenStream opens the client's stream and consumes its first ping.
func (c *Client) OpenStream() *Stream {
	t := c.server.t
	t.Helper()
	response, err := c.server.httpClient.Do(c.NewRequest(http.MethodGet, "/orders/stream", nil)) //nolint:bodyclose // The reader closes it.
	require.NoError(t, err)
	require.Equal(t, http.StatusOK, response.StatusCode)

	stream := &Stream{t: t, events: make(chan api.StreamEvent, 1024)}
	go func() {
		defer response.Body.Close()
		defer close(stream.events)
		_ = eventstream.ReadEvents(response.Body, func(event api.StreamEvent) { stream.events <- event })
	}()
	stream.ReadUntil(api.StreamEventTypePing)
	return stream
}

// ReadUntil returns the events up to and including the next one of eventType.
func (s *Stream) ReadUntil(eventType api.StreamEventType) []api.StreamEvent {
	s.t.Helper()
	var events []api.StreamEvent
	for {
		event, isOpen := s.readEvent()
		require.True(s.t, isOpen, "the stream closed before a %s event", eventType)
		if events = append(events, event); event.Type == eventType {
			return events
		}
	}
}

// WaitFor returns the next event of eventType.
func (s *Stream) WaitFor(eventType api.StreamEventType) api.StreamEvent {
	s.t.Helper()
	events := s.ReadUntil(eventType)
	return events[len(events)-1]
}

// WaitUntilClosed requires that the server ends the stream.
func (s *Stream) WaitUntilClosed() {
	s.t.Helper()
	s.ReadUntilClosed()
}

// ReadUntilClosed returns the events that arrive before the server ends the stream.
func (s *Stream) ReadUntilClosed() []api.StreamEvent {
	s.t.Helper()
	var events []api.StreamEvent
	for event, isOpen := s.readEvent(); isOpen; event, isOpen = s.readEvent() {
		events = append(events, event)
	}
	return events
}

func (s *Stream) readEvent() (event api.StreamEvent, isOpen bool) {
	s.t.Helper()
	select {
	case event, isOpen = <-s.events:
	case <-time.After(streamReadTimeout):
		require.FailNow(s.t, "timed out while reading the stream")
	}
	return event, isOpen
}
