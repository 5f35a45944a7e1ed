// Package eventstream reads the response of GET /orders/stream, for tests and benchmarks.
package eventstream

import (
	"bufio"
	"bytes"
	"encoding/json"
	"io"

	"pickbay/server/api"
)

// ReadEvents calls handle for each event until body ends.
func ReadEvents(body io.Reader, handle func(event api.StreamEvent)) error {
	scanner := bufio.NewScanner(body)
	for scanner.Scan() {
		var event api.StreamEvent
		if data, ok := bytes.CutPrefix(scanner.Bytes(), []byte("data: ")); ok && json.Unmarshal(data, &event) == nil {
			handle(event)
		}
	}
	return scanner.Err()
}
