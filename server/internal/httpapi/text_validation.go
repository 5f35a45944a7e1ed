package httpapi

import (
	"bytes"
	"encoding/json"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
)

// The validator checks formats with the parsers that bind them afterwards, so that a refusal names its field.
func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	for format, layout := range map[string]string{"date": time.DateOnly, "date-time": time.RFC3339} {
		openapi3.DefineStringFormatValidator(format, openapi3.NewCallbackValidator(func(value string) error {
			_, err := time.Parse(layout, value)
			return err
		}))
	}
}

// compilePattern gives \S its meaning in OpenAPI, where Unicode spaces are spaces too; Go's \S knows only ASCII.
func compilePattern(pattern string) (openapi3.RegexMatcher, error) {
	return regexp.Compile(strings.ReplaceAll(pattern, `\S`, `[^\s\v\x{85}\p{Z}]`))
}

// findUnstorableText names each query parameter and JSON string that PostgreSQL's text type would refuse.
func findUnstorableText(query url.Values, body []byte) []api.FieldError {
	var fieldErrors []api.FieldError
	for name, values := range query {
		fieldErrors = append(fieldErrors, checkText([]string{name}, strings.Join(values, " "))...)
	}
	var document any
	if bytes.Contains(body, []byte(`\u0000`)) && json.Unmarshal(body, &document) == nil {
		fieldErrors = append(fieldErrors, checkText(nil, document)...)
	}
	return fieldErrors
}

func checkText(path []string, value any) []api.FieldError {
	var fieldErrors []api.FieldError
	switch typed := value.(type) {
	case string:
		if strings.ContainsRune(typed, 0) || !utf8.ValidString(typed) {
			field := strings.Join(path, ".")
			return []api.FieldError{apperror.NewFieldError(field, "invalid", "%s has a NUL character or is not UTF-8", field)}
		}
	case []any:
		for index, element := range typed {
			fieldErrors = append(fieldErrors, checkText(append(path, strconv.Itoa(index)), element)...)
		}
	case map[string]any:
		for name, member := range typed {
			fieldErrors = append(fieldErrors, checkText(append(path, name), member)...)
		}
	}
	return fieldErrors
}
