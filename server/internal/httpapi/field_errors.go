package httpapi

import (
	"errors"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
)

// collectFieldErrors flattens the validator's error tree. field names an error that has no path of its own.
func collectFieldErrors(field string, errs ...error) []api.FieldError {
	var fieldErrors []api.FieldError
	for _, err := range errs {
		switch typed := err.(type) { //nolint:errorlint // Each level of the tree is visited in turn.
		case nil:
		case openapi3.MultiError:
			fieldErrors = append(fieldErrors, collectFieldErrors(field, typed...)...)
		case *openapi3filter.RequestError:
			fieldErrors = append(fieldErrors, convertRequestError(typed)...)
		case *openapi3.SchemaError:
			fieldErrors = append(fieldErrors, convertSchemaError(field, typed))
		default:
			fieldErrors = append(fieldErrors, apperror.NewFieldError(field, "invalid", "%s is malformed", field))
		}
	}
	return fieldErrors
}

func convertRequestError(err *openapi3filter.RequestError) []api.FieldError {
	field := "body"
	if err.Parameter != nil {
		field = err.Parameter.Name
	}
	switch {
	case errors.Is(err.Err, openapi3filter.ErrInvalidRequired):
		return []api.FieldError{apperror.NewFieldError(field, "required", "%s is required", field)}
	case err.Err == nil:
		return []api.FieldError{apperror.NewFieldError(field, "invalid", "%s: %s", field, err.Reason)}
	default:
		return collectFieldErrors(field, err.Err)
	}
}

func convertSchemaError(field string, err *openapi3.SchemaError) api.FieldError {
	if path := err.JSONPointer(); len(path) > 0 {
		field = strings.Join(path, ".")
	}
	fieldError := apperror.NewFieldError(field, "invalid", "%s: %s", field, err.Reason)
	switch schema := err.Schema; err.SchemaField {
	case "required":
		fieldError.Code = "required"
	case "pattern":
		if schema.Pattern == `\S` {
			fieldError.Code = "required"
		}
	case "minLength":
		fieldError.Code, fieldError.Params = "too_short", api.MessageParams{"limit": schema.MinLength}
	case "maxLength":
		fieldError.Code, fieldError.Params = "too_long", api.MessageParams{"limit": schema.MaxLength}
	case "maxItems":
		fieldError.Code, fieldError.Params = "too_many", api.MessageParams{"limit": schema.MaxItems}
	case "minimum":
		fieldError.Code, fieldError.Params = "too_small", api.MessageParams{"limit": schema.Min}
	case "maximum":
		fieldError.Code, fieldError.Params = "too_large", api.MessageParams{"limit": schema.Max}
	}
	return fieldError
}
