// Package paging implements keyset pagination with opaque cursors.
package paging

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"pickbay/server/internal/apperror"
)

// DefaultLimit is the page size of a request without a limit.
const DefaultLimit = 25

// GetLimit returns the requested page size, or defaultLimit. The contract bounds requested.
func GetLimit(requested *int, defaultLimit int32) int32 {
	if requested == nil {
		return defaultLimit
	}
	return int32(*requested)
}

// DecodeCursor returns the sort key in cursor, or firstKey when cursor is nil.
func DecodeCursor[Key any](cursor *string, firstKey Key) (Key, error) {
	if cursor == nil {
		return firstKey, nil
	}
	var key Key
	encoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encoded, &key) != nil {
		return key, apperror.NewInvalidField("cursor", "invalid", "cursor is not a nextCursor of this list")
	}
	return key, nil
}

// SplitPage takes the rows of a query for limit+1, and returns the page and the cursor of the next page, if any.
func SplitPage[Row, Key any](rows []Row, limit int32, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= int(limit) {
		return rows, nil, nil
	}
	cursor, err := EncodeCursor(getKey(rows[limit-1]))
	return rows[:limit], &cursor, err
}

// EncodeCursor is the inverse of DecodeCursor.
func EncodeCursor[Key any](key Key) (string, error) {
	encoded, err := json.Marshal(key)
	if err != nil {
		return "", fmt.Errorf("encode cursor: %w", err)
	}
	return base64.RawURLEncoding.EncodeToString(encoded), nil
}
