package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net"
	"net/http"
	"regexp"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/objectstore"
)

// The generated handlers name a parameter that they cannot bind only in their error's text.
var parameterErrorPattern = regexp.MustCompile(`^Invalid format for parameter ([\w-]+):`)

var statusByKind = map[apperror.Kind]int{
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindInvalid:         http.StatusUnprocessableEntity,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

// respondWithError shows an apperror.Error to the caller. Any other error goes only to the log.
func respondWithError(c *gin.Context, err error) {
	status := http.StatusInternalServerError
	body := api.ErrorBody{Code: "internal", Message: "the server could not complete the request", FieldErrors: []api.FieldError{}}
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		status = statusByKind[appError.Kind]
		body.Code, body.Message, body.Params = appError.Code, appError.Message, appError.Params
		body.FieldErrors = append(body.FieldErrors, appError.FieldErrors...)
	} else if isDependencyUnavailable(err) {
		status, body.Code = http.StatusServiceUnavailable, "unavailable"
	}
	if status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	c.AbortWithStatusJSON(status, body)
}

// isDependencyUnavailable reports whether PostgreSQL or the object store is unreachable, or did not answer in time.
func isDependencyUnavailable(err error) bool {
	// The interface net.Error would also match a file's syscall.Errno.
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, context.DeadlineExceeded) || database.IsUnavailable(err) || objectstore.IsUnavailable(err)
}

func respondToUndecodableRequest(c *gin.Context, err error) {
	field := "body"
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		field = typeError.Field
	} else if match := parameterErrorPattern.FindStringSubmatch(err.Error()); match != nil {
		field = match[1]
	}
	respondWithError(c, apperror.NewInvalidField(field, "invalid", "%s is malformed", field))
}

func respondToPanic(c *gin.Context, recovered any) {
	respondWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
