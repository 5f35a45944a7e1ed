package cluster

import (
	"bytes"
	"cmp"
	"context"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"io"
	"net/http"

	"pickbay/server/api"
	"pickbay/server/dev/eventstream"
	"pickbay/server/dev/fixture"
)

var sharedTransport = &http.Transport{MaxIdleConnsPerHost: 256, DisableCompression: true}

// Client calls one instance with one token.
type Client struct {
	Address string
	Token   string

	connection *Connection
}

// Request is one call. A []byte Body is sent as it is, and any other as JSON. IdempotencyKey defaults to a new key.
type Request struct {
	Method         string
	Path           string
	Body           any
	ContentType    string
	IdempotencyKey string
}

// StatusError is a response with a status of 300 or more.
type StatusError struct {
	Status int
	Detail string
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("status %d from %s", e.Status, e.Detail)
}

// NewClient returns a client of the instance at address, which is a host and port.
func NewClient(address, token string) Client {
	return Client{Address: address, Token: token}
}

// SignIn returns a client in a new session.
func SignIn(ctx context.Context, address string, login fixture.Login, role api.AccountRole) (Client, error) {
	var session api.Session
	body := api.LoginRequest{Email: login.Email, Password: login.Password, Role: role}
	err := NewClient(address, "").Send(ctx, Request{Method: http.MethodPost, Path: "/auth/login", Body: body}, &session)
	return NewClient(address, session.AccessToken), err
}

// WithConnection returns a copy that sends through connection, and not through the shared pool.
func (c Client) WithConnection(connection *Connection) Client {
	c.connection = connection
	return c
}

// Send decodes the response into result: as JSON, or as it is into a *[]byte. It discards the response if result is nil.
func (c Client) Send(ctx context.Context, request Request, result any) error {
	body, err := c.openResponse(ctx, request)
	if err != nil {
		return err
	}
	defer body.Close()
	switch typed := result.(type) {
	case nil:
		_, err = io.Copy(io.Discard, body)
	case *[]byte:
		*typed, err = io.ReadAll(body)
	default:
		err = json.NewDecoder(body).Decode(result)
	}
	return err
}

// ReadStream calls handle for each event until the stream ends.
func (c Client) ReadStream(ctx context.Context, handle func(event api.StreamEvent)) error {
	body, err := c.openResponse(ctx, Request{Method: http.MethodGet, Path: "/orders/stream"})
	if err != nil {
		return err
	}
	defer body.Close()
	return eventstream.ReadEvents(body, handle)
}

func (c Client) getTransport() http.RoundTripper {
	if c.connection != nil {
		return c.connection
	}
	return sharedTransport
}

func (c Client) openResponse(ctx context.Context, request Request) (io.ReadCloser, error) {
	body, isRaw := request.Body.([]byte)
	if !isRaw && request.Body != nil {
		var err error
		if body, err = json.Marshal(request.Body); err != nil {
			return nil, err
		}
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, "http://"+c.Address+request.Path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	httpRequest.Header.Set("Authorization", "Bearer "+c.Token)
	if request.Method != http.MethodGet {
		httpRequest.Header.Set("Content-Type", cmp.Or(request.ContentType, "application/json"))
		httpRequest.Header.Set("Idempotency-Key", cmp.Or(request.IdempotencyKey, rand.Text()))
	}
	response, err := c.getTransport().RoundTrip(httpRequest)
	if err != nil {
		return nil, err
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		defer response.Body.Close()
		content, _ := io.ReadAll(response.Body)
		return nil, &StatusError{Status: response.StatusCode, Detail: fmt.Sprintf("%s %s: %s", request.Method, request.Path, content)}
	}
	return response.Body, nil
}
