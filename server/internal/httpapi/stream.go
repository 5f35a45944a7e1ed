package httpapi

import (
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"pickbay/server/api"
	"pickbay/server/internal/live"
)

// streamWriteTimeout applies to each write, because the server's WriteTimeout would cover the whole stream.
const streamWriteTimeout = 10 * time.Second

func (h *Handlers) streamEvents(c *gin.Context) {
	ctx, caller := c.Request.Context(), getCaller(c)
	revision, err := h.Database.AsSystem().GetStoreRevision(ctx, caller.StoreID)
	if err != nil {
		respondWithError(c, err)
		return
	}
	subscription := h.Hub.Subscribe(live.Subscriber{
		StoreID:   caller.StoreID,
		SessionID: caller.SessionID,
		IsPicker:  caller.IsPicker(),
		MemberID:  caller.MemberID,
	}, revision)
	defer h.Hub.Unsubscribe(subscription)

	c.Header("Content-Type", "text/event-stream")
	c.Header("Cache-Control", "no-store")
	c.Header("X-Accel-Buffering", "no")
	for event, isOpen := live.NewPing(revision, h.Clock.Now()), true; isOpen; {
		if writeEvent(c.Writer, event) != nil {
			return
		}
		select {
		case <-ctx.Done():
			return
		case event, isOpen = <-subscription.Events:
		}
	}
}

func writeEvent(writer http.ResponseWriter, event *api.StreamEvent) error {
	data, err := json.Marshal(event)
	if err != nil {
		return err
	}
	controller := http.NewResponseController(writer)
	if err := controller.SetWriteDeadline(time.Now().Add(streamWriteTimeout)); err != nil {
		return err
	}
	if _, err := fmt.Fprintf(writer, "event: %s\ndata: %s\n\n", event.Type, data); err != nil {
		return err
	}
	return controller.Flush()
}
