package apitest

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
)

// Client calls the API as one caller.
type Client struct {
	// Session is set for a signed-in client. Its access token expires when the clock advances 15 minutes.
	Session api.Session

	server         *Server
	token          string
	idempotencyKey string
}

// Response is a whole HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a client that sends token as its bearer token, or none if it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{server: s, token: token}
}

// NewMarketplaceClient returns a client with the marketplace's API key.
func (s *Server) NewMarketplaceClient() *Client {
	return s.NewClient(s.Config.MarketplaceAPIKey)
}

// SignIn returns a client in a new session.
func (s *Server) SignIn(login fixture.Login, role api.AccountRole) *Client {
	s.t.Helper()
	session := Decode[api.Session](s.NewClient("").Post("/auth/login",
		api.LoginRequest{Email: login.Email, Password: login.Password, Role: role}))
	return &Client{server: s, token: session.AccessToken, Session: session}
}

// RefreshToken renews the client's tokens, as the app does once the access token has expired.
func (c *Client) RefreshToken() {
	c.server.t.Helper()
	c.Session = Decode[api.Session](c.Post("/auth/refresh", api.RefreshTokenRequest{RefreshToken: c.Session.RefreshToken}))
	c.token = c.Session.AccessToken
}

// WithIdempotencyKey returns a copy that sends key. By default each request has a new key.
func (c *Client) WithIdempotencyKey(key string) *Client {
	clone := *c
	clone.idempotencyKey = key
	return &clone
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	c.server.t.Helper()
	var encoded []byte
	if body != nil {
		var err error
		encoded, err = json.Marshal(body)
		require.NoError(c.server.t, err)
	}
	return c.SendBytes(method, path, "application/json", encoded)
}

// SendBytes sends body as it is.
func (c *Client) SendBytes(method, path, contentType string, body []byte) Response {
	t := c.server.t
	t.Helper()
	request := c.NewRequest(method, path, body)
	request.Header.Set("Content-Type", contentType)
	return c.SendRequest(request)
}

// NewRequest returns a request with the client's token and an Idempotency-Key.
func (c *Client) NewRequest(method, path string, body []byte) *http.Request {
	request, err := http.NewRequestWithContext(c.server.t.Context(), method, c.server.URL+path, bytes.NewReader(body))
	require.NoError(c.server.t, err)
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	request.Header.Set("Idempotency-Key", c.idempotencyKey)
	if c.idempotencyKey == "" {
		request.Header.Set("Idempotency-Key", rand.Text())
	}
	return request
}

// SendRequest sends request and reads the whole response.
func (c *Client) SendRequest(request *http.Request) Response {
	t := c.server.t
	t.Helper()
	response, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{t: t, Status: response.StatusCode, Header: response.Header, Body: content}
}

// Decode requires a successful response, and returns its JSON body.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireSuccess requires a 2xx status.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
}

// RequireError requires the status and error code, and returns the error.
func (r Response) RequireError(expectedStatus int, expectedCode string) api.ErrorBody {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code)
	return body
}

// RequireFieldError requires a 422 with expectedCode on field.
func (r Response) RequireFieldError(field, expectedCode string) {
	r.t.Helper()
	var actual []string
	for _, fieldError := range r.RequireError(http.StatusUnprocessableEntity, "invalid_input").FieldErrors {
		actual = append(actual, fieldError.Field+": "+fieldError.Code)
	}
	require.Contains(r.t, actual, field+": "+expectedCode)
}
