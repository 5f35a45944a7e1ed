package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
)

const (
	maxJSONBodyBytes   = 1 << 20
	maxFieldErrorCount = 100
)

var validationOptions = &openapi3filter.Options{
	RegexCompiler:       compilePattern,
	MultiError:          true,
	SkipSettingDefaults: true,
	KeepValidatedValue:  true,
	AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
}

// validateRequest checks the request against the contract, and attaches its Idempotency-Key to the caller.
// An upload's body is left unread, because the validator would buffer it; its handler limits and streams it.
func validateRequest(c *gin.Context) {
	route := getOperation(c).route
	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: map[string]string{},
		Route:      route,
		Options:    validationOptions,
	}
	for _, param := range c.Params {
		input.PathParams[param.Key] = param.Value
	}

	var errs []error
	for _, parameter := range route.Operation.Parameters {
		errs = append(errs, openapi3filter.ValidateParameter(c, input, parameter.Value))
	}
	var body []byte
	if definition := route.Operation.RequestBody; definition != nil && definition.Value.Content["application/json"] != nil {
		var err error
		if body, err = bufferBody(c); err != nil {
			respondWithError(c, err)
			return
		}
		errs = append(errs, openapi3filter.ValidateRequestBody(c, input, definition.Value))
	}
	fieldErrors := append(collectFieldErrors("body", errs...), findUnstorableText(input.GetQueryParams(), body)...)
	if len(fieldErrors) > 0 {
		respondWithError(c, apperror.NewInvalid(fieldErrors[:min(len(fieldErrors), maxFieldErrorCount)]...))
		return
	}
	attachIdempotency(c, body)
}

func bufferBody(c *gin.Context) ([]byte, error) {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, apperror.New(apperror.KindTooLarge, "body_too_large", "a JSON body is limited to 1 MiB")
	}
	if err != nil {
		return nil, apperror.NewInvalidField("body", "invalid", "body could not be read")
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return body, nil
}

func attachIdempotency(c *gin.Context, body []byte) {
	key := c.GetHeader("Idempotency-Key")
	value, hasCaller := c.Get(callerKey)
	if key == "" || !hasCaller {
		return
	}
	caller := value.(*database.Caller)
	caller.Idempotency = database.NewIdempotency(caller.AccountID, c.Request.Method+" "+c.Request.URL.Path, key, body)
}
