package httpapi

import (
	"crypto/rand"
	"log/slog"
	"regexp"
	"time"

	"github.com/gin-gonic/gin"
)

const requestIDHeader = "X-Request-Id"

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
	h.Metrics.FinishRequest(route, c.Writer.Status(), duration)

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("request_id", requestID),
		slog.String("route", route),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_ms", duration.Milliseconds()),
	}
	if err := c.Errors.Last(); err != nil && c.Request.Context().Err() == nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", err.Error()))
	}
	h.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}
