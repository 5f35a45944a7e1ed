package httpapi_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

func getRequestID(server *apitest.Server, sentID string) string {
	client := server.NewClient("")
	request := client.NewRequest(http.MethodGet, "/healthz", nil)
	request.Header.Set("X-Request-Id", sentID)
	return client.SendRequest(request).Header.Get("X-Request-Id")
}

func TestResponseRepeatsTheRequestID(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "proxy-42", getRequestID(apitest.StartServer(t), "proxy-42"))
}

func TestUnusableRequestIDIsReplaced(t *testing.T) {
	t.Parallel()

	assert.Regexp(t, `^[A-Z2-7]{26}$`, getRequestID(apitest.StartServer(t), `"quoted" text`))
}

func readMetrics(server *apitest.Server) string {
	recorder := httptest.NewRecorder()
	server.Metrics.NewHandler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	return recorder.Body.String()
}

func TestMetricsCountOpenStreams(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateStore(fixture.Options{}).AsRetailer.OpenStream()

	assert.Contains(t, readMetrics(server), `pickbay_http_requests_in_flight{route="GET /orders/stream"} 1`)
}

func TestMetricsCountACancelledRequestAs499(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	request := server.NewMarketplaceClient().NewRequest(http.MethodGet, "/marketplace/stores", nil)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	server.Router.ServeHTTP(httptest.NewRecorder(), request.WithContext(ctx))

	assert.Contains(t, readMetrics(server), `pickbay_http_request_duration_seconds_count{route="GET /marketplace/stores",status="499"} 1`)
}

func TestMetricsAreNotOnTheAPIPort(t *testing.T) {
	t.Parallel()

	apitest.StartServer(t).NewClient("").Get("/metrics").RequireError(http.StatusNotFound, "not_found")
}

func TestInstanceWithoutDatabaseIsHealthyButNotReady(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.Database.Close()

	assert.Equal(t, http.StatusNoContent, server.NewClient("").Get("/healthz").Status)
	assert.Equal(t, http.StatusServiceUnavailable, server.NewClient("").Get("/readyz").Status)
}

func TestIdempotencyKeyIsKeptForSevenDays(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateStore(fixture.Options{}).PlaceOrder(api.FulfilmentPickup)
	const countSQL = "SELECT count(*) FROM idempotency_keys"

	server.AdvanceClock(7 * 24 * time.Hour)
	assert.Equal(t, 1, apitest.QueryValue[int](server, countSQL))

	server.AdvanceClock(time.Second)
	assert.Equal(t, 0, apitest.QueryValue[int](server, countSQL))
}
