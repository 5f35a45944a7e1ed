package cluster

import (
	"bufio"
	"context"
	"net"
	"net/http"
)

const connectionReadBufferSize = 64 << 10

// Connection carries one request at a time, on the calling goroutine, as a pgbench client does.
// It takes less CPU time from the server under test than http.Transport, which hands each request to two goroutines.
type Connection struct {
	net.Conn
	reader *bufio.Reader
	writer *bufio.Writer
}

// Dial connects to the instance at address.
func Dial(ctx context.Context, address string) (*Connection, error) {
	socket, err := new(net.Dialer).DialContext(ctx, "tcp", address)
	if err != nil {
		return nil, err
	}
	return &Connection{Conn: socket, reader: bufio.NewReaderSize(socket, connectionReadBufferSize), writer: bufio.NewWriter(socket)}, nil
}

// RoundTrip implements http.RoundTripper. The previous response's body must have been closed.
func (c *Connection) RoundTrip(request *http.Request) (*http.Response, error) {
	if err := request.Write(c.writer); err != nil {
		return nil, err
	}
	if err := c.writer.Flush(); err != nil {
		return nil, err
	}
	return http.ReadResponse(c.reader, request)
}
