// Package apperror defines the one error type that callers of the API see.
package apperror

import (
	"errors"
	"fmt"

	"pickbay/server/api"
)

// Kind classifies an Error. Package httpapi maps each kind to an HTTP status.
type Kind int

// The kinds of Error.
const (
	KindUnauthenticated Kind = iota + 1
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindInvalid
	KindRateLimited
	KindUnavailable
)

// Error is a refusal that is safe to show. The app translates Code; Message is for developers.
type Error struct {
	Kind        Kind
	Code        string
	Message     string
	FieldErrors []api.FieldError
	Params      api.MessageParams
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// New returns an Error with a formatted message.
func New(kind Kind, code, format string, arguments ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewNotFound reports that resource does not exist, or is hidden from the caller.
func NewNotFound(resource string, id any) *Error {
	return New(KindNotFound, "not_found", "%s %v does not exist", resource, id)
}

// NewConflict reports a request that the current state does not allow.
func NewConflict(code, format string, arguments ...any) *Error {
	return New(KindConflict, code, format, arguments...)
}

// NewInvalid reports invalid input in one or more fields.
func NewInvalid(fieldErrors ...api.FieldError) *Error {
	return &Error{Kind: KindInvalid, Code: "invalid_input", Message: "the request has invalid fields", FieldErrors: fieldErrors}
}

// NewInvalidField reports invalid input in one field.
func NewInvalidField(field, code, format string, arguments ...any) *Error {
	return NewInvalid(NewFieldError(field, code, format, arguments...))
}

// NewFieldError returns a FieldError with a formatted message.
func NewFieldError(field, code, format string, arguments ...any) api.FieldError {
	return api.FieldError{Field: field, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// HasKind reports whether err wraps an Error of the given kind.
func HasKind(err error, kind Kind) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Kind == kind
}
