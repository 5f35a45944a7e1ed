package httpapi

import (
	"crypto/rand"
	"log/slog"
	"net/http"
	"regexp"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	requestIDHeader = "X-Request-Id"
	// statusClientClosedRequest is nginx's status for a request whose client disconnected. It is recorded, never sent.
	statusClientClosedRequest = 499
)

var requestIDPattern = regexp.MustCompile(`^[\w.-]{1,64}$`)

// observeRequest gives the request an ID, and records it in the log and the metrics.
// It records the route pattern, never the URL or the body, which can hold tokens and customer names.
func (h *Handlers) observeRequest(c *gin.Context) {
	requestID := c.GetHeader(requestIDHeader)
	if !requestIDPattern.MatchString(requestID) {
		requestID = rand.Text()
	}
	c.Header(requestIDHeader, requestID)
	route := "unmatched"
	if c.FullPath() != "" {
		route = c.Request.Method + " " + c.FullPath()
	}

	startTime := time.Now()
	h.Metrics.StartRequest(route)
	c.Next()
	duration := time.Since(startTime)
	status, isCancelled := c.Writer.Status(), c.Request.Context().Err() != nil
	if status >= http.StatusInternalServerError && isCancelled {
		status = statusClientClosedRequest
	}
	h.Metrics.FinishRequest(route, status, duration)

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("request_id", requestID),
		slog.String("route", route),
		slog.Int("status", status),
		slog.Int64("duration_ms", duration.Milliseconds()),
	}
	if err := c.Errors.Last(); err != nil && !isCancelled {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", err.Error()))
	}
	h.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}
