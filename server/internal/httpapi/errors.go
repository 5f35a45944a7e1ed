package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
)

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

func respondToUndecodableRequest(c *gin.Context, _ error) {
	respondWithError(c, apperror.NewInvalidField("request", "invalid", "a parameter or the body is malformed"))
}

func respondToPanic(c *gin.Context, recovered any) {
	respondWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
